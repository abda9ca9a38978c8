import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, nameSchema, textSchema } from '../api/fields';

const trackerKeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type TrackerKey = z.infer<typeof trackerKeySchema>;

export const trackerKeyListSchema = z.object({ keys: z.array(trackerKeySchema) });
export type TrackerKeyList = z.infer<typeof trackerKeyListSchema>;

export const trackerKeyBodySchema = z.object({ name: nameSchema });

/** The only answer that holds the key itself. */
export const newTrackerKeySchema = trackerKeySchema.extend({ key: z.string() });
export type NewTrackerKey = z.infer<typeof newTrackerKeySchema>;

const trackerRowSchema = z.object({
  // Not `emailSchema`: one odd address is reported back, and does not hold up the other rows.
  email: textSchema(254).toLowerCase().describe("The member's address on the roster"),
  qualification: nameSchema.describe('Its key or its name, in any letter case'),
  expiresOn: dateSchema,
  withdrawn: z.boolean().default(false),
});
export type TrackerRow = z.infer<typeof trackerRowSchema>;

export const trackerBatchSchema = z.object({
  certifications: z.array(trackerRowSchema).max(5000, 'Send at most 5,000 rows at once'),
});

export const trackerResultSchema = z.object({
  changed: z.int(),
  unchanged: z.int(),
  unmatched: z.array(
    z.object({
      index: z.int(),
      email: z.string(),
      qualification: z.string(),
      reason: z.enum(['unknown_member', 'unknown_qualification']),
    }),
  ),
});
export type TrackerResult = z.infer<typeof trackerResultSchema>;
