import { z } from 'zod';

import { LIMITS } from '../limits';
import { idSchema, instantSchema, monthSchema, reasonSchema, textSchema } from './fields';
import { spotSummarySchema } from './shifts';

const assignmentSchema = spotSummarySchema.extend({
  clockedInAt: instantSchema.nullable(),
  hasReport: z.boolean(),
  flag: z.string().nullable(),
  offer: z.object({ tradeId: idSchema, state: z.enum(['offered', 'pending']) }).nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignmentListSchema = z.object({ assignments: z.array(assignmentSchema) });
export type AssignmentList = z.infer<typeof assignmentListSchema>;

export const assignmentPageSchema = assignmentListSchema.extend({
  nextCursor: z.string().nullable(),
});
export type AssignmentPage = z.infer<typeof assignmentPageSchema>;

export const monthHoursSchema = z.object({
  month: monthSchema,
  stationHours: z.number(),
  homeHours: z.number(),
  minimumHours: z.int().nullable(),
});
export type MonthHours = z.infer<typeof monthHoursSchema>;

export const clockInSchema = z.object({
  id: idSchema,
  spotId: idSchema,
  memberId: idSchema,
  at: instantSchema,
});
export type ClockIn = z.infer<typeof clockInSchema>;

const callCountError = `Enter a whole number from 0 to ${LIMITS.callCount}`;

export const reportBodySchema = z.object({
  endAt: instantSchema,
  callCount: z.int(callCountError).min(0, callCountError).max(LIMITS.callCount, callCountError),
  notes: textSchema(LIMITS.notesLength).default(''),
  equipmentIssue: z.boolean().default(false),
});
export type ReportBody = z.infer<typeof reportBodySchema>;

export const shiftReportSchema = reportBodySchema.extend({
  id: idSchema,
  spotId: idSchema,
  memberId: idSchema,
  submittedAt: instantSchema,
});
export type ShiftReport = z.infer<typeof shiftReportSchema>;

export const correctionBodySchema = z.object({
  clockInAt: instantSchema.optional(),
  endAt: instantSchema.optional(),
  reason: reasonSchema,
});
export type CorrectionBody = z.infer<typeof correctionBodySchema>;
