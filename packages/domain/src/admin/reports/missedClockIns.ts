import { z } from 'zod';

import { declareReport } from './report';
import { reportSpotSchema, spotColumns } from './spotColumns';

export const missedClockInsReport = declareReport({
  name: 'missed-clock-ins',
  title: 'Missed clock-ins',
  isPaged: true,
  rowSchema: reportSpotSchema.extend({ member: z.string(), hours: z.number() }),
  totalsSchema: z.object({
    hours: z.number(),
    members: z.array(z.object({ name: z.string(), missed: z.int() })).describe('Most first'),
  }),
  columns: [
    ...spotColumns,
    { key: 'member', heading: 'Member', kind: 'text' },
    { key: 'hours', heading: 'Scheduled hours', kind: 'hours' },
  ],
});
export type MissedClockInsRow = z.infer<typeof missedClockInsReport.rowSchema>;
export type MissedClockInsTotals = z.infer<typeof missedClockInsReport.totalsSchema>;
