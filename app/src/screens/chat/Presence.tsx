// Which colleagues have this chat open, so that two people do not answer it by accident.
import Eye from 'lucide-react-native/icons/eye';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { Icon, Text, XStack } from '../../components/ui';
import { useMembersById, useViewers } from '../../hooks/selectors';
import { t } from '../../locales';
import { SPACE } from '../../theme';

const NAMED = 2;

export function Presence({ chatId }: { chatId: string }): ReactNode {
  const viewers = useViewers(chatId);
  const members = useMembersById();
  const typists = viewers.filter((viewer) => viewer.typing);
  const typing = typists.length > 0;
  const all = (typing ? typists : viewers).flatMap(
    ({ member_id }) => members.get(member_id)?.display_name ?? [],
  );
  if (all.length === 0) return null;
  const first = all.slice(0, NAMED).join(', ');
  const names =
    all.length > NAMED ? t('chat.presence.others', { names: first, count: all.length - NAMED }) : first;
  const color = typing ? 'warning' : 'muted';
  return (
    <XStack
      testID="presence"
      role="status"
      gap={SPACE.snug}
      paddingHorizontal={SPACE.large}
      paddingVertical={SPACE.tiny}
    >
      <Icon icon={typing ? PencilLine : Eye} size={14} color={color} />
      <Text variant="small" weight={500} color={color} grow numberOfLines={1}>
        {t(typing ? 'chat.presence.typing' : 'chat.presence.viewing', { names, count: all.length })}
      </Text>
    </XStack>
  );
}
