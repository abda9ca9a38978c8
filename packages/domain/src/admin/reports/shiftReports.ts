import { z } from 'zod';

import { declareReport, momentSchema } from './report';
import { reportSpotSchema, spotColumns } from './spotColumns';

export const shiftReportsReport = declareReport({
  name: 'shift-reports',
  title: 'Shift reports',
  isPaged: true,
  rowSchema: reportSpotSchema.extend({
    member: z.string(),
    endedAt: momentSchema,
    calls: z.int(),
    equipmentIssue: z.boolean(),
    notes: z.string(),
  }),
  totalsSchema: z.object({
    calls: z.int(),
    equipmentIssues: z.int(),
    stations: z.array(z.object({ name: z.string(), calls: z.int() })).describe('Busiest first'),
  }),
  columns: [
    ...spotColumns,
    { key: 'member', heading: 'Member', kind: 'text' },
    { key: 'endedAt', heading: 'Ended', kind: 'moment' },
    { key: 'calls', heading: 'Calls', kind: 'count' },
    { key: 'equipmentIssue', heading: 'Equipment issue', kind: 'flag' },
    { key: 'notes', heading: 'Notes', kind: 'note' },
  ],
});
export type ShiftReportsRow = z.infer<typeof shiftReportsReport.rowSchema>;
export type ShiftReportsTotals = z.infer<typeof shiftReportsReport.totalsSchema>;
