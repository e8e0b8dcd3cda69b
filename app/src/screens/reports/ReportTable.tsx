// Every figure by person, department, channel or day. Where ten columns do not fit, each row is a block of its own.
import { type Report, ReportFigures, type ReportGrouping } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { Button, Divider, Text, XStack, YStack } from '../../components/ui';
import { departmentName, nameOf } from '../../hooks/assignment/names';
import { useChannels } from '../../hooks/selectors';
import { t } from '../../locales';
import { SPACE, useIsSplit, usePalette } from '../../theme';
import { dayText, figureText } from './figures';

const COLUMNS = ReportFigures.keyof().options;
const PAGE_ROWS = 31;

type Row = Report['rows'][number] & { name: string };

function Columns({ by, rows }: { by: ReportGrouping; rows: Row[] }): ReactNode {
  const { divider } = usePalette();
  const line: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingVertical: 10,
  };
  return (
    <View role="table" aria-label={t('reports.table')}>
      <View role="row" style={line}>
        {[t(`reports.by.${by}`), ...COLUMNS.map((name) => t(`reports.names.${name}`))].map((title, index) => (
          <Text
            key={title}
            role="columnheader"
            variant="caption"
            color="muted"
            style={index ? { flex: 1, textAlign: 'right' } : { flex: 2 }}
          >
            {title}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.id}
          role="row"
          testID="report-row"
          style={[line, { borderTopWidth: 1, borderColor: divider }]}
        >
          <Text role="rowheader" variant="small" weight={600} style={{ flex: 2, textAlign: 'left' }}>
            {row.name}
          </Text>
          {COLUMNS.map((name) => (
            <Text key={name} role="cell" variant="small" grow style={{ textAlign: 'right' }}>
              {figureText(name, row[name])}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

function Block({ row }: { row: Row }): ReactNode {
  return (
    <YStack testID="report-row" gap={SPACE.small}>
      <Divider />
      <Text role="heading" aria-level={3} weight={600}>
        {row.name}
      </Text>
      <XStack flexWrap="wrap" alignItems="flex-end" rowGap={SPACE.small}>
        {COLUMNS.map((name) => (
          <View key={name} accessible style={{ width: '33.3%' }}>
            <Text variant="caption" color="muted">
              {t(`reports.names.${name}`)}
            </Text>
            <Text variant="label">{figureText(name, row[name])}</Text>
          </View>
        ))}
      </XStack>
    </YStack>
  );
}

export function ReportTable({ by, rows }: { by: ReportGrouping; rows: Report['rows'] }): ReactNode {
  const channels = useChannels();
  // Only a browser's screen reader names a cell's column.
  const hasColumns = useIsSplit() && Platform.OS === 'web';
  const [count, setCount] = useState(PAGE_ROWS);
  const names: Record<ReportGrouping, (id: string | null) => string> = {
    member: nameOf,
    department: (id) => (id ? departmentName(id) : t('reports.noDepartment')),
    channel: (id) => channels.find((channel) => channel.id === id)?.label ?? t('reports.deletedChannel'),
    day: dayText,
  };
  const ordered = by === 'day' ? [...rows].reverse() : [...rows].sort((a, b) => b.waits - a.waits);
  const shown = ordered.slice(0, count).map((row) => ({ ...row, name: names[by](row.id) }));
  if (shown.length === 0) return <Text color="muted">{t('reports.noRows')}</Text>;
  return (
    <>
      {hasColumns ? <Columns by={by} rows={shown} /> : shown.map((row) => <Block key={row.id} row={row} />)}
      {rows.length > count && (
        <Button kind="plain" label={t('reports.more')} onPress={() => setCount(count * 2)} />
      )}
    </>
  );
}
