// Moves as a timeline, newest first, each with how long the chat then stayed where it went.
import type { Assignment } from '@team-inbox/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useDepartments } from '../../hooks/assignment/useDepartments';
import type { PagedState } from '../../hooks/data/usePagedCall';
import { useNow } from '../../hooks/inbox/useNow';
import { useMembersById, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { errorText } from '../../utils/errorText';
import { formatDateTime, formatDuration } from '../../utils/format';
import { Avatar, Banner, Button, Icon, Skeleton, Text, XStack, YStack } from '../ui';
import { moveText } from './assignmentSentence';
import { MoveDetails } from './MoveDetails';

function stayText(move: Assignment, endedAt: string | undefined, now: number): string | undefined {
  if (move.conversation_id === null) return undefined;
  const duration = formatDuration((endedAt ? Date.parse(endedAt) : now) - Date.parse(move.at));
  if (move.member_id === null) {
    return t(endedAt ? 'assignment.history.unassigned' : 'assignment.history.stillUnassigned', { duration });
  }
  return t(endedAt ? 'assignment.history.held' : 'assignment.history.holding', { duration });
}

interface TimelineProps {
  /** Newest first. */
  source: PagedState<Assignment>;
  /** Says which chat a move is of, where there are several. */
  placeOf?: (move: Assignment) => string | undefined;
}

export function Timeline({ source, placeOf }: TimelineProps): ReactNode {
  const { items, loading, error, hasMore, loadMore, loadingMore, refetch } = source;
  const members = useMembersById();
  const myId = useMyId();
  const departments = useDepartments();
  const now = useNow();
  if (loading) return <Skeleton rows={2} />;

  const nextMoveAt = new Map<string | null, string>();
  const rows = items.map((move, index) => {
    const stay = stayText(move, nextMoveAt.get(move.conversation_id), now);
    nextMoveAt.set(move.conversation_id, move.at);
    const holder = members.get(move.member_id ?? '');
    const last = index === items.length - 1;
    return (
      <XStack key={move.id} role="listitem" gap={SPACE.medium} alignItems="stretch">
        <YStack alignItems="center">
          {holder ? (
            <Avatar id={holder.id} name={holder.display_name} size={32} />
          ) : (
            <YStack padding={SPACE.small} borderRadius={16} backgroundColor="track">
              <Icon icon={Inbox} size={16} />
            </YStack>
          )}
          {!last && <YStack flex={1} width={2} marginVertical={SPACE.tiny} backgroundColor="track" />}
        </YStack>
        <YStack flex={1} gap={SPACE.hair} paddingBottom={last ? 0 : 16}>
          <Text variant="label">{moveText(move, members, myId, departments)}</Text>
          <MoveDetails assignment={move} />
          <Text variant="caption" color="muted">
            {[placeOf?.(move), formatDateTime(move.at, now), stay].filter(Boolean).join(' · ')}
          </Text>
        </YStack>
      </XStack>
    );
  });

  return (
    <YStack gap={SPACE.medium}>
      {rows.length > 0 && <YStack role="list">{rows}</YStack>}
      {rows.length === 0 && !error && <Text color="muted">{t('assignment.history.empty')}</Text>}
      {error && (
        <Banner
          tone="warning"
          message={errorText(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {hasMore && (
        <Button kind="plain" label={t('assignment.history.more')} loading={loadingMore} onPress={loadMore} />
      )}
    </YStack>
  );
}
