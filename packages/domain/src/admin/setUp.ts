import { IANAZone } from 'luxon';
import { z } from 'zod';

import { nameSchema } from '../api/fields';
import { LIMITS } from '../limits';

function wholeNumberSchema(least: number, most: number): z.ZodInt {
  const message = `Enter a whole number from ${least} to ${most}`;
  return z.int(message).min(least, message).max(most, message);
}

// "EST" is a valid zone too, but one without summer time.
function isZoneOfPlace(name: string): boolean {
  return /^(UTC$|[A-Z][a-z]+\/[A-Z])/.test(name) && IANAZone.isValidZone(name);
}

const ZONE_FAULT = 'Give a time zone by its place, such as America/Chicago';

/** Null turns a limit off. */
export const departmentSettingsSchema = z.object({
  name: nameSchema,
  enabled: z.boolean(),
  timezone: z.string(ZONE_FAULT).refine(isZoneOfPlace, ZONE_FAULT),
  requiresTradeApproval: z.boolean(),
  clockInWindowMin: wholeNumberSchema(0, 720),
  maxConsecutiveHours: wholeNumberSchema(1, 336).nullable(),
  minRestHours: wholeNumberSchema(1, 168).nullable(),
  withdrawCutoffHours: wholeNumberSchema(0, 2160).nullable(),
  allowsPartShifts: z.boolean(),
  minPartMinutes: wholeNumberSchema(15, 1440),
  monthlyMinimumHours: wholeNumberSchema(1, 744).nullable(),
});
export type DepartmentSettings = z.infer<typeof departmentSettingsSchema>;

export const departmentChangesSchema = departmentSettingsSchema.partial();
export type DepartmentChanges = z.infer<typeof departmentChangesSchema>;

export const checklistSchema = z.object({
  stations: z.int(),
  members: z.int(),
  /** Active members who have an address, but neither an account nor an invitation. */
  uninvitedMembers: z.int(),
  upcomingShifts: z.int(),
  enabled: z.boolean(),
});
export type Checklist = z.infer<typeof checklistSchema>;

export const stationBodySchema = z.object({ name: nameSchema });
export type StationBody = z.infer<typeof stationBodySchema>;

export const qualificationKeysSchema = z
  .array(nameSchema, 'Give a list of qualifications')
  .max(LIMITS.qualifications, `Choose at most ${LIMITS.qualifications}`)
  .overwrite((keys) => [...new Set(keys)]);

export const qualificationParamsSchema = z.object({ key: nameSchema });

export const qualificationChangesSchema = z
  .object({ name: nameSchema, covers: qualificationKeysSchema, needsCertification: z.boolean() })
  .partial();
export type QualificationChanges = z.infer<typeof qualificationChangesSchema>;

export const qualificationBodySchema = qualificationChangesSchema.extend({ name: nameSchema });
export type QualificationBody = z.infer<typeof qualificationBodySchema>;
