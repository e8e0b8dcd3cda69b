// How a report's figures read.
import type { ReportFigures } from '@team-inbox/contract';
import { formatDay, formatDuration, formatNumber } from '../../utils/format';

export type FigureName = keyof ReportFigures;

export function figureText(name: FigureName, value: number | null): string {
  if (value === null) return '–';
  return name.endsWith('_seconds') ? formatDuration(value * 1000) : formatNumber(value);
}

/** Without a time, a date would be read as UTC's. */
export function dayText(date: string | null): string {
  return formatDay(`${date}T12:00`);
}
