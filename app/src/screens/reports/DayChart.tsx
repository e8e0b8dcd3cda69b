// One figure for each day of the period, as bars or as a line.
import type { Report } from '@team-inbox/contract';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { Text, XStack, YStack } from '../../components/ui';
import { t } from '../../locales';
import { SPACE, usePalette } from '../../theme';
import { dayText, type FigureName, figureText } from './figures';

const HEIGHT = 112;
/** Half a line of the scale's text, which then sits level with its rule. */
const MARGIN = 8;
const FLOOR = HEIGHT - MARGIN;
const SCALE_WIDTH = 74;
const MOST_NAMED_DAYS = 7;

const weekday = new Intl.DateTimeFormat(undefined, { weekday: 'short', timeZone: 'UTC' });

function DayNames({ days }: { days: Report['rows'] }): ReactNode {
  const namesAll = days.length <= MOST_NAMED_DAYS;
  const last = days.length - 1;
  return (
    <XStack marginLeft={SCALE_WIDTH} justifyContent="space-between">
      {days
        .filter((_, index) => namesAll || [0, Math.round(last / 2), last].includes(index))
        .map(({ id }) => (
          <Text key={id} variant="caption" color="muted" center grow={namesAll} maxFontSizeMultiplier={1.3}>
            {namesAll ? weekday.format(new Date(id ?? 0)) : dayText(id)}
          </Text>
        ))}
    </XStack>
  );
}

interface DayChartProps {
  days: Report['rows'];
  figure: FigureName;
  shape: 'bars' | 'line';
}

export function DayChart({ days, figure, shape }: DayChartProps): ReactNode {
  const { accent, track } = usePalette();
  const points = days.flatMap(({ id, [figure]: value }, place) =>
    value === null ? [] : { id, value, place },
  );
  const ranked = [...points].sort((a, b) => a.value - b.value);
  const [lowest, highest] = [ranked[0], ranked.at(-1)];
  if (!lowest || !highest) return null;
  const top = Math.max(1, highest.value);
  const x = (place: number): string => `${(100 * place) / days.length}%`;
  const y = (value: number): number => FLOOR - ((FLOOR - MARGIN) * value) / top;
  const spoken = ({ id, value }: typeof lowest): string =>
    t('reports.point', { value: figureText(figure, value), day: dayText(id) });
  const name = t(`reports.names.${figure}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.chart', { name, highest: spoken(highest), lowest: spoken(lowest) })}
      style={{ gap: SPACE.hair }}
    >
      <Text variant="small" weight={600}>
        {name}
      </Text>
      <XStack alignItems="stretch">
        <YStack
          width={SCALE_WIDTH}
          paddingRight={SPACE.snug}
          alignItems="flex-end"
          justifyContent="space-between"
        >
          {[figureText(figure, top), '0'].map((mark) => (
            <Text key={mark} variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
              {mark}
            </Text>
          ))}
        </YStack>
        <YStack flex={1}>
          <Svg width="100%" height={HEIGHT}>
            {[0, top / 2, top].map((value) => (
              <Line key={value} x1={0} x2="100%" y1={y(value)} y2={y(value)} stroke={track} />
            ))}
            {points.map(({ id, value, place }, index) => {
              if (shape === 'bars')
                return (
                  <Rect
                    key={id}
                    x={x(place + 0.2)}
                    y={y(value)}
                    width={x(0.6)}
                    height={FLOOR - y(value)}
                    rx={2}
                    fill={accent}
                  />
                );
              const next = points[index + 1];
              return (
                <Fragment key={id}>
                  {next?.place === place + 1 && (
                    <Line
                      x1={x(place + 0.5)}
                      y1={y(value)}
                      x2={x(place + 1.5)}
                      y2={y(next.value)}
                      stroke={accent}
                      strokeWidth={2}
                    />
                  )}
                  <Circle cx={x(place + 0.5)} cy={y(value)} r={days.length > 31 ? 1.5 : 3.5} fill={accent} />
                </Fragment>
              );
            })}
          </Svg>
        </YStack>
      </XStack>
      <DayNames days={days} />
    </View>
  );
}
