import { z } from 'zod';

import { declareReport, momentSchema } from './report';
import { reportSpotSchema, spotColumns } from './spotColumns';

export const tradesReport = declareReport({
  name: 'trades',
  title: 'Trades',
  isPaged: true,
  rowSchema: reportSpotSchema.extend({
    hours: z.number(),
    giver: z.string(),
    taker: z.string().nullable(),
    returnStart: momentSchema.nullable(),
    state: z.enum(['Offered', 'Pending', 'Completed', 'Cancelled']),
    outcome: z.string().nullable().describe('Who approved it, or the reason for its last step'),
  }),
  totalsSchema: z.object({
    offered: z.int(),
    pending: z.int(),
    completed: z.int(),
    cancelled: z.int(),
  }),
  columns: [
    ...spotColumns,
    { key: 'hours', heading: 'Hours', kind: 'hours' },
    { key: 'giver', heading: 'From', kind: 'text' },
    { key: 'taker', heading: 'To', kind: 'text' },
    { key: 'state', heading: 'State', kind: 'text' },
    { key: 'returnStart', heading: 'Swap for', kind: 'moment' },
    { key: 'outcome', heading: 'Note', kind: 'text' },
  ],
});
export type TradesRow = z.infer<typeof tradesReport.rowSchema>;
export type TradesTotals = z.infer<typeof tradesReport.totalsSchema>;
