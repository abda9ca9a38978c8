import { z } from 'zod';

import { declareReport } from './report';

export const hoursReport = declareReport({
  name: 'hours',
  title: 'Hours',
  isPaged: false,
  rowSchema: z.object({
    member: z.string(),
    status: z.enum(['Active', 'Inactive', 'Removed']),
    scheduledHours: z.number(),
    workedHours: z.number(),
    homeHours: z.number(),
    shortHours: z.number().nullable().describe('Null for a member who is short in no month'),
    shortMonths: z.string().nullable(),
  }),
  totalsSchema: z.object({
    scheduledHours: z.number(),
    workedHours: z.number(),
    homeHours: z.number(),
    shortMembers: z.int(),
  }),
  columns: [
    { key: 'member', heading: 'Member', kind: 'text' },
    { key: 'scheduledHours', heading: 'Scheduled', kind: 'hours' },
    { key: 'workedHours', heading: 'Worked', kind: 'hours' },
    { key: 'homeHours', heading: 'Home Shift', kind: 'hours' },
    { key: 'shortHours', heading: 'Short by', kind: 'hours' },
    { key: 'shortMonths', heading: 'Short in', kind: 'text' },
    { key: 'status', heading: 'Status', kind: 'text' },
  ],
});
export type HoursRow = z.infer<typeof hoursReport.rowSchema>;
export type HoursTotals = z.infer<typeof hoursReport.totalsSchema>;
