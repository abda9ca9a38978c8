import { z } from 'zod';

import { idSchema } from './fields';

export const qualificationSchema = z.object({
  key: z.string(),
  name: z.string(),
  covers: z.array(z.string()),
  needsCertification: z.boolean(),
});
export type Qualification = z.infer<typeof qualificationSchema>;

export const departmentSchema = z.object({
  id: idSchema,
  name: z.string(),
  enabled: z.boolean(),
  timezone: z.string(),
  requiresTradeApproval: z.boolean(),
  clockInWindowMin: z.int(),
  maxConsecutiveHours: z.int().nullable(),
  minRestHours: z.int().nullable(),
  withdrawCutoffHours: z.int().nullable(),
  allowsPartShifts: z.boolean(),
  minPartMinutes: z.int(),
  monthlyMinimumHours: z.int().nullable(),
  qualifications: z.array(qualificationSchema),
});
export type Department = z.infer<typeof departmentSchema>;

export const stationSchema = z.object({ id: idSchema, name: z.string() });
export type Station = z.infer<typeof stationSchema>;

export const stationListSchema = z.object({ stations: z.array(stationSchema) });
export type StationList = z.infer<typeof stationListSchema>;
