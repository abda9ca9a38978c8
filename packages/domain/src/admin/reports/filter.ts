import { z } from 'zod';

import { dateSchema, textSchema } from '../../api/fields';
import { LIMITS } from '../../limits';

export const REPORT_PAGE_SIZE = 50;
const LAST_PAGE = 1_000_000;

export const reportFilterSchema = z
  .object({
    from: dateSchema.describe("The first day, in the department's zone"),
    to: dateSchema.describe('The last day'),
    search: textSchema(LIMITS.nameLength)
      .optional()
      .describe('Keeps the rows that hold this text, in any letter case'),
    only: z.literal('equipment').optional().describe('Keeps the shift reports that flag an issue'),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first',
  });
export type ReportFilter = z.infer<typeof reportFilterSchema>;

export const reportQuerySchema = reportFilterSchema.safeExtend({
  page: z.coerce.number().int().min(1).max(LAST_PAGE).default(1),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;
