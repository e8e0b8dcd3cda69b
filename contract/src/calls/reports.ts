// Reports on reply times. Admins see everyone, and an agent their own.
import { z } from 'zod';
import { formatField, timeField, timeZoneField } from '../fields';
import { Report, ReportGrouping } from '../records/reports';
import type { Call } from './call';

const periodQuery = z.object({ since: timeField, until: timeField, time_zone: timeZoneField }).partial();
export type PeriodQuery = z.output<typeof periodQuery>;

export const reportCalls = {
  getReport: {
    method: 'GET',
    path: '/reports',
    access: 'member',
    summary: "Figures from `since` up to `until`, by default the last 7 days in the opening hours' time zone",
    query: periodQuery.extend({ by: ReportGrouping.default('member'), format: formatField }),
    response: Report,
  },
  getArrivals: {
    method: 'GET',
    path: '/reports/arrivals',
    access: 'member',
    summary: "When the period's waits began: 24 hourly counts for each day from Monday",
    query: periodQuery,
    response: z.object({ week: z.array(z.array(z.number())) }),
  },
} as const satisfies Record<string, Call>;
