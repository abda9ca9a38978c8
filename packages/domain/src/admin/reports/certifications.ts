import { z } from 'zod';

import { declareReport } from './report';

export const certificationsReport = declareReport({
  name: 'certifications',
  title: 'Certifications',
  isPaged: true,
  rowSchema: z.object({
    member: z.string(),
    qualification: z.string(),
    expiresOn: z.iso.date(),
    hasExpired: z.boolean(),
    shiftsAtRisk: z.int(),
    shifts: z.string().describe('A line for each kind of spot, with its dates'),
  }),
  totalsSchema: z.object({ expiring: z.int(), expired: z.int(), members: z.int() }),
  columns: [
    { key: 'member', heading: 'Member', kind: 'text' },
    { key: 'qualification', heading: 'Certification', kind: 'text' },
    { key: 'expiresOn', heading: 'Expires', kind: 'date' },
    { key: 'hasExpired', heading: 'Expired', kind: 'flag' },
    { key: 'shiftsAtRisk', heading: 'Shifts at risk', kind: 'count' },
    { key: 'shifts', heading: 'Which', kind: 'note' },
  ],
});
export type CertificationsRow = z.infer<typeof certificationsReport.rowSchema>;
export type CertificationsTotals = z.infer<typeof certificationsReport.totalsSchema>;
