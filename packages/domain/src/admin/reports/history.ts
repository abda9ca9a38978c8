import { z } from 'zod';

import { declareReport, momentSchema } from './report';

export const historyReport = declareReport({
  name: 'history',
  title: 'History',
  isPaged: true,
  rowSchema: z.object({
    at: momentSchema,
    actor: z.string(),
    summary: z.string(),
    reason: z.string().nullable(),
  }),
  totalsSchema: z.null(),
  columns: [
    { key: 'at', heading: 'When', kind: 'moment' },
    { key: 'actor', heading: 'Who', kind: 'text' },
    { key: 'summary', heading: 'What', kind: 'note' },
    { key: 'reason', heading: 'Why', kind: 'note' },
  ],
});
export type HistoryRow = z.infer<typeof historyReport.rowSchema>;
