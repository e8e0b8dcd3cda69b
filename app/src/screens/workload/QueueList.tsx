// The head of the queue, in its order, with why each chat waits and the reply windows that are about to close.
import { type Conversation, LIMITS, type Workload, windowClosesAt } from '@team-inbox/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { chatUpdate } from '../../client/answers';
import { AssignSheet } from '../../components/assignment/AssignSheet';
import { UrgentMark } from '../../components/assignment/UrgentMark';
import { queueReason } from '../../components/assignment/waitWording';
import { Avatar, Badge, EmptyState, IconButton, ListRow, PagedList, Text, XStack } from '../../components/ui';
import { useDepartment } from '../../hooks/assignment/useDepartments';
import { useNow } from '../../hooks/inbox/useNow';
import { useChannel } from '../../hooks/selectors';
import { t } from '../../locales';
import { client } from '../../services/client';
import { openChatOnTop } from '../../services/navigate';
import { SPACE } from '../../theme';
import { formatDuration, formatNumber } from '../../utils/format';

interface QueueRowProps {
  chat: Conversation;
  reason: string;
  onAssign: () => void;
}

function QueueRow({ chat, reason, onAssign }: QueueRowProps): ReactNode {
  const now = useNow();
  const channel = useChannel(chat.channel_id);
  const department = useDepartment(chat.department_id);
  const { id, name } = chat.contact;
  const left = windowClosesAt(chat.last_inbound_at) - now;
  const facts = [
    chat.waiting_since &&
      t('workload.waiting', { duration: formatDuration(now - Date.parse(chat.waiting_since)) }),
    department?.name ?? channel?.label,
  ];
  return (
    <ListRow
      card
      testID="queue-row"
      leading={<Avatar id={id} name={name} />}
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon={UserPlus}
          color="accent"
          label={t('workload.assign', { name })}
          onPress={onAssign}
        />
      }
      onPress={() => openChatOnTop(chat.id)}
    >
      {chat.preview?.body ? (
        <Text variant="small" numberOfLines={1}>
          {chat.preview.body}
        </Text>
      ) : null}
      <Text variant="small" color="muted">
        {reason}
      </Text>
      <XStack flexWrap="wrap" gap={SPACE.tiny}>
        {chat.urgent && <UrgentMark />}
        {left <= LIMITS.closingSoonMs && (
          <Badge
            icon={Timer}
            tone={left > 0 ? 'danger' : 'neutral'}
            label={
              left > 0
                ? t('workload.windowCloses', { duration: formatDuration(left) })
                : t('workload.windowClosed')
            }
          />
        )}
      </XStack>
    </ListRow>
  );
}

export function QueueList({ workload }: { workload: Workload }): ReactNode {
  const { items, size } = workload.queue;
  const [assigningId, setAssigningId] = useState<string | null>(null);

  function assign(chat: Conversation): void {
    // The longest waits are often older than anything that the Inbox has loaded.
    client.dispatch([chatUpdate(chat)]);
    setAssigningId(chat.id);
  }

  const rest = size - items.length;
  return (
    <>
      <PagedList
        source={{ items }}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <>
            <QueueRow chat={item} reason={queueReason(item, workload)} onAssign={() => assign(item)} />
            {rest > 0 && index === items.length - 1 && (
              <Text variant="small" color="muted" center style={{ paddingTop: SPACE.large }}>
                {t('workload.more', { number: formatNumber(rest) })}
              </Text>
            )}
          </>
        )}
        empty={
          <EmptyState icon={CircleCheck} title={t('workload.emptyTitle')} message={t('workload.empty')} />
        }
      />
      {assigningId && <AssignSheet conversationIds={[assigningId]} onClose={() => setAssigningId(null)} />}
    </>
  );
}
