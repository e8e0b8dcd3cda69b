// Figures as tiles: each against the period before, with a sentence on what it counts.
import type { Report, ReportFigures } from '@team-inbox/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, Tappable, Text, XStack } from '../../components/ui';
import { showChats } from '../../hooks/inbox/useInboxFilter';
import { useNow } from '../../hooks/inbox/useNow';
import { useIsAdmin } from '../../hooks/selectors';
import { t } from '../../locales';
import { type ColorName, RADIUS, SPACE, useIsSplit, usePalette } from '../../theme';
import { formatDuration, formatNumber } from '../../utils/format';
import { type FigureName, figureText } from './figures';

/** More or fewer of these is neither good nor bad. Of the rest, less is better. */
const VOLUMES: FigureName[] = ['waits', 'replied', 'assigned', 'handed_over'];

interface TileProps {
  name: string;
  value: string;
  note?: { text: string; color: ColorName };
  counts: string;
  /** How many share a row on a wide screen. */
  across: number;
  onPress?: () => void;
}

function Tile({ name, value, note, counts, across, onPress }: TileProps): ReactNode {
  const style: ViewStyle = {
    flexGrow: 1,
    flexBasis: `${90 / (useIsSplit() ? across : 2)}%`,
    gap: SPACE.hair,
    padding: SPACE.medium,
    borderRadius: RADIUS.medium,
    backgroundColor: usePalette().bubble,
  };
  const content = (
    <>
      <XStack>
        <Text variant="small" weight={600} grow>
          {name}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={16} color="muted" />}
      </XStack>
      <Text variant="title">{value}</Text>
      {note && (
        <Text variant="small" weight={500} color={note.color}>
          {note.text}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {counts}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable testID="figure" style={style} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View testID="figure" accessible style={style}>
      {content}
    </View>
  );
}

function changeOf(name: FigureName, now: number | null, then: number | null = null): TileProps['note'] {
  if (now === null || then === null) return undefined;
  const before = figureText(name, then);
  if (before === figureText(name, now)) return { text: t('reports.same'), color: 'muted' };
  const judged = now > then ? 'warning' : 'accent';
  return {
    text: t(now > then ? 'reports.up' : 'reports.down', { before }),
    color: VOLUMES.includes(name) ? 'text' : judged,
  };
}

interface HeadlinesProps {
  names: FigureName[];
  total: ReportFigures;
  before: ReportFigures | undefined;
  waiting?: Report['still_waiting'];
}

export function Headlines({ names, total, before, waiting }: HeadlinesProps): ReactNode {
  const now = useNow();
  const assignee = useIsAdmin() ? undefined : 'me';
  const across = waiting ? 3 : names.length;
  const duration = waiting?.oldest_since && formatDuration(now - Date.parse(waiting.oldest_since));
  return (
    <XStack flexWrap="wrap" alignItems="stretch" gap={SPACE.small}>
      {waiting && (
        <Tile
          across={across}
          name={t('reports.stillWaiting')}
          value={formatNumber(waiting.count)}
          note={duration ? { text: t('workload.longest', { duration }), color: 'warning' } : undefined}
          counts={t('reports.stillWaitingCounts')}
          onPress={() => showChats({ assignee, needs_reply: true, sort: 'waiting' })}
        />
      )}
      {names.map((name) => (
        <Tile
          key={name}
          across={across}
          name={t(`reports.names.${name}`)}
          value={figureText(name, total[name])}
          note={changeOf(name, total[name], before?.[name])}
          counts={t(`reports.counts.${name}`)}
        />
      ))}
    </XStack>
  );
}
