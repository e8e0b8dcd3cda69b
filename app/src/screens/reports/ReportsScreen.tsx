// How long customers waited in a period: headline figures, charts and a table.
import { api, ReportGrouping } from '@team-inbox/contract';
import { lightFormat } from 'date-fns/lightFormat';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';
import { DaysSheet, daysText } from '../../components/assignment/DaysSheet';
import { ExportButton } from '../../components/ExportButton';
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  Screen,
  Segmented,
  Skeleton,
  Text,
  YStack,
} from '../../components/ui';
import { useDepartments } from '../../hooks/assignment/useDepartments';
import { type CallOptions, type CallState, useCall } from '../../hooks/data/useCall';
import { useNow } from '../../hooks/inbox/useNow';
import { useIsAdmin } from '../../hooks/selectors';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { formatDate } from '../../utils/format';
import { ArrivalsGrid } from './ArrivalsGrid';
import { DayChart } from './DayChart';
import type { FigureName } from './figures';
import { Headlines } from './Headlines';
import { type Period, PRESETS, type Preset, periodBefore, periodQuery, presetPeriod } from './periods';
import { ReportTable } from './ReportTable';

const CHOICES = [...(Object.keys(PRESETS) as Preset[]), 'range' as const];
const REPLIES: FigureName[] = [
  'median_reply_seconds',
  'median_first_reply_seconds',
  'p90_reply_seconds',
  'waits',
  'replied',
];
const MOVES: FigureName[] = ['assigned', 'handed_over', 'timed_out', 'windows_missed'];
const LIVE: CallOptions = { refetchOn: ['conversation.updated'], throttleMs: 60_000 };

function Loaded<Data>({
  from,
  children,
}: {
  from: CallState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (from.data) return children(from.data);
  return from.error ? <ErrorState error={from.error} onRetry={from.refetch} /> : <Skeleton rows={3} />;
}

export function ReportsScreen(): ReactNode {
  const now = useNow();
  const hasDepartments = useDepartments().length > 0;
  const [chosen, setChosen] = useState<Preset | Period>('week');
  const [choosingRange, setChoosingRange] = useState(false);
  const [by, setBy] = useState<ReportGrouping>('member');
  const period = typeof chosen === 'string' ? presetPeriod(chosen, now) : chosen;
  const earlier = periodBefore(period);
  const query = periodQuery(period);
  const daily = useCall(api.getReport, { query: { ...query, by: 'day' } }, LIVE);
  const table = useCall(api.getReport, { query: { ...query, by } }, LIVE);
  const arrivals = useCall(api.getArrivals, { query }, LIVE);
  const previous = useCall(api.getReport, { query: { ...periodQuery(earlier), by: 'channel' } }).data;
  const recordedSince = daily.data?.recorded_since ?? '';
  // A period that was only partly recorded is nothing to compare with.
  const isPartial = recordedSince > periodQuery(earlier).since;
  const before = isPartial ? undefined : previous?.total;
  const dates = [period.first, period.last].map((day) => lightFormat(day, 'yyyy-MM-dd')).join('-to-');

  return (
    <Screen
      scroll
      title={t('common.screens.Reports')}
      subtitle={useIsAdmin() ? undefined : t('reports.own')}
      actions={
        <ExportButton name={`report-by-${by}-${dates}`} route={api.getReport} query={{ ...query, by }} />
      }
    >
      <YStack gap={SPACE.small}>
        <Segmented
          label={t('reports.period')}
          options={CHOICES.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
          value={typeof chosen === 'string' ? chosen : 'range'}
          onChange={(choice) => (choice === 'range' ? setChoosingRange(true) : setChosen(choice))}
        />
        <Text variant="small" color="muted">
          {isPartial
            ? daysText(period)
            : t('reports.compared', { days: daysText(period), before: daysText(earlier) })}
        </Text>
        {isPartial && <Banner message={t('reports.recordedSince', { day: formatDate(recordedSince) })} />}
      </YStack>
      <Loaded from={daily}>
        {({ total, rows, still_waiting }) => (
          <>
            <Headlines names={REPLIES} total={total} before={before} waiting={still_waiting} />
            {total.waits > 0 && rows.length > 1 && (
              <Card title={t('reports.byDay')}>
                <DayChart days={rows} figure="waits" shape="bars" />
                <DayChart days={rows} figure="median_reply_seconds" shape="line" />
              </Card>
            )}
            {total.waits > 0 ? (
              <Card title={t('reports.arrivals')}>
                <Loaded from={arrivals}>{({ week }) => <ArrivalsGrid week={week} />}</Loaded>
              </Card>
            ) : (
              <EmptyState icon={ChartColumn} title={t('reports.emptyTitle')} message={t('reports.empty')} />
            )}
            <Headlines names={MOVES} total={total} before={before} />
            <Card title={t('reports.table')}>
              <Segmented
                label={t('reports.table')}
                options={ReportGrouping.options
                  .filter((value) => hasDepartments || value !== 'department')
                  .map((value) => ({ value, label: t(`reports.by.${value}`) }))}
                value={by}
                onChange={setBy}
              />
              <Loaded from={table}>{(report) => <ReportTable by={by} rows={report.rows} />}</Loaded>
            </Card>
          </>
        )}
      </Loaded>
      {choosingRange && (
        <DaysSheet
          initial={period}
          onPick={({ first, last }) =>
            setChosen({ first: first ?? last ?? new Date(), last: last ?? new Date() })
          }
          onClose={() => setChoosingRange(false)}
        />
      )}
    </Screen>
  );
}
