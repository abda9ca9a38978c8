import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, messageSchema, nameSchema } from './fields';
import { refusalSchema } from './refusal';

const spotOfferSchema = z.object({
  tradeId: idSchema,
  state: z.enum(['offered', 'pending']),
  toMemberId: idSchema.nullable(),
  isSwap: z.boolean(),
  refusal: refusalSchema.nullable().describe('Null when the caller may pick it up'),
});
export type SpotOffer = z.infer<typeof spotOfferSchema>;

const spotSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  seatId: idSchema.describe('The same for all the parts of a spot that was split'),
  label: z.string(),
  requiredQuals: z.array(z.string()),
  required: z.boolean(),
  start: instantSchema,
  end: instantSchema,
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  refusal: refusalSchema.nullable().describe('Null when the caller may take it'),
  offer: spotOfferSchema.optional(),
  flag: z.string().optional().describe('Why the assignee is no longer eligible'),
  clockedInAt: instantSchema.optional().describe('For the assignee and officers'),
  endedAt: instantSchema.optional().describe('For the assignee and officers'),
  hasReport: z.boolean().optional().describe('For the assignee and officers'),
  releaseUntil: instantSchema.optional().describe('Until when the assignee may undo or withdraw'),
});
export type Spot = z.infer<typeof spotSchema>;

export const shiftSchema = z.object({
  id: idSchema,
  departmentId: idSchema,
  name: z.string(),
  station: z.string(),
  date: dateSchema.describe("The day when it starts, in the department's zone"),
  start: instantSchema,
  end: instantSchema,
  isHomeShift: z.boolean(),
  spots: z.array(spotSchema),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftDetailSchema = shiftSchema.extend({ homeShifts: z.array(shiftSchema) });
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

export const monthQuerySchema = z.object({ station: nameSchema.optional() });

export const monthScheduleSchema = z.object({ shifts: z.array(shiftSchema) });
export type MonthSchedule = z.infer<typeof monthScheduleSchema>;

/** A spot with enough of its shift to be shown by itself. */
export const spotSummarySchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  shiftName: z.string(),
  station: z.string(),
  isHomeShift: z.boolean(),
  label: z.string(),
  start: instantSchema,
  end: instantSchema,
});
export type SpotSummary = z.infer<typeof spotSummarySchema>;

/** Some of a spot's hours. An edge that is left out is the spot's own. */
export const partSchema = z.object({
  start: instantSchema.optional(),
  end: instantSchema.optional(),
});
export type Part = z.infer<typeof partSchema>;

export const assignBodySchema = partSchema.extend({
  memberId: idSchema.optional().describe('From an officer: whom to assign'),
  reason: messageSchema.optional(),
  override: z.boolean().optional().describe('From an officer, with a reason: pass the hour limits'),
});
export type AssignBody = z.infer<typeof assignBodySchema>;

export const releaseBodySchema = z.object({
  memberId: idSchema.optional().describe('Whom the caller saw on the spot'),
  reason: messageSchema.optional(),
});
export type ReleaseBody = z.infer<typeof releaseBodySchema>;
