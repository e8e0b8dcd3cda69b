// When customers write: a row for each weekday, and a cell for each hour that is stronger the busier it is.
import { WEEKDAYS } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text, XStack, YStack } from '../../components/ui';
import { t } from '../../locales';
import { SPACE, usePalette } from '../../theme';
import { formatNumber } from '../../utils/format';

const CELL_HEIGHT = 18;
const NAME_WIDTH = 36;
const NAMED_HOURS = [0, 6, 12, 18];
const SCALE = [0, 1, 2, 3, 4];
const MARK = { variant: 'caption', color: 'muted', maxFontSizeMultiplier: 1.3 } as const;

const hourText = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

function Cells({ counts, most }: { counts: number[]; most: number }): ReactNode {
  const { accent, track } = usePalette();
  const x = (place: number): string => `${(100 * place) / counts.length}%`;
  return (
    <Svg width="100%" height={CELL_HEIGHT}>
      {[...counts.entries()].map(([hour, count]) => (
        <Rect
          key={hour}
          x={x(hour)}
          width={x(0.88)}
          height={CELL_HEIGHT}
          rx={2}
          fill={count > 0 ? accent : track}
          fillOpacity={count > 0 ? 0.3 + (0.7 * count) / most : 0.5}
        />
      ))}
    </Svg>
  );
}

function spokenHours(counts: number[]): string {
  const hours = counts.flatMap((count, hour) =>
    count > 0 ? t('reports.arrivalsAt', { count, hour: hourText(hour) }) : [],
  );
  return hours.join(', ') || t('reports.noArrivals');
}

export function ArrivalsGrid({ week }: { week: number[][] }): ReactNode {
  const most = Math.max(...week.flat());
  const days = WEEKDAYS.map((day, index) => ({ day, counts: week[index] ?? [] }));
  const busiest = days.find(({ counts }) => most > 0 && counts.includes(most));
  return (
    <>
      {busiest && (
        <Text variant="small" color="muted">
          {t('reports.busiest', {
            day: t(`hours.days.${busiest.day}`),
            hour: hourText(busiest.counts.indexOf(most)),
          })}
        </Text>
      )}
      <YStack gap={SPACE.hair}>
        {days.map(({ day, counts }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={t('reports.arrivalsOn', { day: t(`hours.days.${day}`), hours: spokenHours(counts) })}
            style={{ flexDirection: 'row', alignItems: 'center' }}
          >
            <Text {...MARK} style={{ width: NAME_WIDTH }}>
              {t(`hours.shortDays.${day}`)}
            </Text>
            <YStack flex={1}>
              <Cells counts={counts} most={most} />
            </YStack>
          </View>
        ))}
        <XStack aria-hidden marginLeft={NAME_WIDTH}>
          {NAMED_HOURS.map((hour) => (
            <Text key={hour} {...MARK} grow>
              {hourText(hour)}
            </Text>
          ))}
        </XStack>
      </YStack>
      <XStack aria-hidden gap={SPACE.snug}>
        <Text {...MARK} grow>
          {t('reports.scale')}
        </Text>
        <Text {...MARK}>0</Text>
        <YStack width={70}>
          <Cells counts={SCALE} most={SCALE.length - 1} />
        </YStack>
        <Text {...MARK}>{formatNumber(most)}</Text>
      </XStack>
    </>
  );
}
