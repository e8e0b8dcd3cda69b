// A labelled figure at the end of a row, which opens the chats that it counts.
import type { InboxFilter } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { Tappable, Text } from '../../components/ui';
import { showChats } from '../../hooks/inbox/useInboxFilter';
import { RADIUS, SPACE, TARGET } from '../../theme';

interface FigureProps {
  value: string;
  label: string;
  /** Whose figure it is, for a screen reader. */
  owner: string;
  warns?: boolean;
  chats: InboxFilter;
}

export function Figure({ value, label, owner, warns, chats }: FigureProps): ReactNode {
  return (
    <Tappable
      aria-label={`${value} ${label}, ${owner}`}
      onPress={() => showChats(chats)}
      style={{
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 56,
        minHeight: TARGET,
        paddingHorizontal: SPACE.tiny,
        borderRadius: RADIUS.small,
      }}
    >
      <Text variant="label" weight={600} color={warns ? 'warning' : 'accent'}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Tappable>
  );
}
