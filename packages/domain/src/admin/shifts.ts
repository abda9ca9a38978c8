import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, messageSchema, nameSchema } from '../api/fields';
import { LIMITS } from '../limits';

const MOST_NEEDS = 20;

export const spotNeedsSchema = z.object({
  label: nameSchema,
  requiredQuals: z
    .array(nameSchema)
    .max(MOST_NEEDS, `A spot can require at most ${MOST_NEEDS} qualifications`)
    .overwrite((keys) => [...new Set(keys)]),
  required: z.boolean(),
});
export type SpotNeeds = z.infer<typeof spotNeedsSchema>;

export function spotListSchema<Spot extends z.ZodType>(spot: Spot): z.ZodArray<Spot> {
  return z
    .array(spot)
    .min(1, 'Add at least one spot')
    .max(LIMITS.spotsPerShift, `A shift can have at most ${LIMITS.spotsPerShift} spots`);
}

export const newShiftBodySchema = z.object({
  name: nameSchema,
  station: nameSchema.describe('A name that is new adds the station'),
  start: instantSchema,
  end: instantSchema,
  isHomeShift: z.boolean().default(false),
  spots: spotListSchema(
    spotNeedsSchema.extend({
      required: z.boolean().optional().describe('Left out, true except on a Home Shift'),
    }),
  ),
});
export type NewShiftBody = z.infer<typeof newShiftBodySchema>;

export const editedSpotSchema = spotNeedsSchema.extend({
  id: idSchema.optional().describe('Left out for a new spot'),
});
export type EditedSpot = z.infer<typeof editedSpotSchema>;

export const shiftEditSchema = newShiftBodySchema
  .pick({ name: true, station: true, start: true, end: true })
  .extend({
    spots: spotListSchema(editedSpotSchema).describe(
      'Every spot that the shift is to have. Any one part stands for a spot that was split',
    ),
  })
  .partial();
export type ShiftEdit = z.infer<typeof shiftEditSchema>;

const shiftScopeSchema = z
  .enum(['this', 'later'])
  .default('this')
  .describe('With "later", also the later shifts that the same pattern published');
export type ShiftScope = z.infer<typeof shiftScopeSchema>;

export const editShiftQuerySchema = z.object({ scope: shiftScopeSchema });

export const cancelShiftQuerySchema = editShiftQuerySchema.extend({
  reason: messageSchema.optional(),
});
export type CancelShiftQuery = z.infer<typeof cancelShiftQuerySchema>;

export const copyShiftBodySchema = z.object({ date: dateSchema });
export type CopyShiftBody = z.infer<typeof copyShiftBodySchema>;

export const laterShiftsSchema = z.object({ count: z.int(), lastDate: dateSchema.nullable() });
export type LaterShifts = z.infer<typeof laterShiftsSchema>;
