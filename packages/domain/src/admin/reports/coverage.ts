import { z } from 'zod';

import { declareReport } from './report';

export const COVERAGE_GROUPS = ['Station', 'Weekday', 'Qualification'] as const;

const coverageSchema = z.object({
  requiredHours: z.number(),
  filledHours: z.number(),
  openHours: z.number(),
  ineligibleHours: z.number().describe('Held by a member who is no longer eligible'),
  percent: z.number().nullable().describe('Null where no hours are required'),
  optionalHours: z.number().describe('Filled hours of spots that are not required'),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const coverageReport = declareReport({
  name: 'coverage',
  title: 'Coverage',
  isPaged: false,
  rowSchema: coverageSchema.extend({ by: z.enum(COVERAGE_GROUPS), name: z.string() }),
  totalsSchema: coverageSchema,
  columns: [
    { key: 'by', heading: 'By', kind: 'text' },
    { key: 'name', heading: 'Name', kind: 'text' },
    { key: 'percent', heading: 'Covered %', kind: 'percent' },
    { key: 'requiredHours', heading: 'Required hours', kind: 'hours' },
    { key: 'filledHours', heading: 'Filled', kind: 'hours' },
    { key: 'openHours', heading: 'Open', kind: 'hours' },
    { key: 'ineligibleHours', heading: 'Ineligible', kind: 'hours' },
    { key: 'optionalHours', heading: 'Optional, filled', kind: 'hours' },
  ],
});
export type CoverageRow = z.infer<typeof coverageReport.rowSchema>;
