// What hangs under a bubble: reactions, and why it has not gone out with what to do about that.
import type { ReactNode } from 'react';
import { cancelSending, failureOf, retryLabel, retrySending } from '../../hooks/chat/messageCommands';
import { t } from '../../locales';
import type { Written } from '../../stores/threadRows';
import { RADIUS, SPACE } from '../../theme';
import { formatDateTime } from '../../utils/format';
import { Button, Text, XStack } from '../ui';

export function Reactions({ reactions }: { reactions: Record<string, string> }): ReactNode {
  const all = Object.values(reactions).filter(Boolean);
  if (all.length === 0) return null;
  const emoji = [...new Set(all)].slice(0, 6).join(' ') + (all.length > 1 ? ` ${all.length}` : '');
  return (
    <XStack
      accessible
      role="img"
      aria-label={t('chat.message.reactions', { emoji })}
      position="relative"
      marginTop={-6}
      marginHorizontal={SPACE.medium}
      paddingHorizontal={SPACE.snug}
      paddingVertical={SPACE.hair}
      borderRadius={RADIUS.pill}
      borderWidth={1}
      borderColor="track"
      backgroundColor="card"
    >
      <Text variant="small">{emoji}</Text>
    </XStack>
  );
}

function Line({
  text,
  failed,
  children,
}: {
  text: string;
  failed?: boolean;
  children?: ReactNode;
}): ReactNode {
  return (
    <XStack maxWidth="90%" gap={SPACE.tiny} paddingTop={SPACE.hair}>
      <Text variant="small" color={failed ? 'danger' : 'muted'} style={{ flexShrink: 1, textAlign: 'right' }}>
        {text}
      </Text>
      {children}
    </XStack>
  );
}

export function Outcome({ entry }: { entry: Written }): ReactNode {
  const failure = failureOf(entry);
  if (failure !== null) {
    return (
      <Line failed text={failure}>
        <Button kind="dangerPlain" label={retryLabel(entry)} onPress={() => retrySending(entry)} />
      </Line>
    );
  }
  if (entry.type === 'note') return null;
  const { status, send_at } = entry.data;
  if (status === 'cancelled') return <Line text={t('chat.message.cancelledLine')} />;
  if (!send_at || (status !== 'scheduled' && !entry.unsent)) return null;
  return (
    <Line text={t('chat.message.scheduledFor', { when: formatDateTime(send_at) })}>
      <Button kind="plain" label={t('chat.menu.cancel')} onPress={() => cancelSending(entry)} />
    </Line>
  );
}
