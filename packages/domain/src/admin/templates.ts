import { z } from 'zod';

import { idSchema, nameSchema, timeOfDaySchema } from '../api/fields';
import { LIMITS } from '../limits';
import { editedSpotSchema, spotListSchema, spotNeedsSchema } from './shifts';
import { LONGEST_SHIFT_MINUTES } from './wallHours';

export const templateBodySchema = z.object({
  name: nameSchema,
  startTime: timeOfDaySchema,
  lengthMinutes: z
    .int('Say how long the shift lasts')
    .min(1, 'Say how long the shift lasts')
    .max(LONGEST_SHIFT_MINUTES, `A shift can be at most ${LIMITS.shiftDays} days long`)
    .describe('By the wall clock, so that the shift ends at the same time over a clock change'),
  isHomeShift: z.boolean(),
  spots: spotListSchema(editedSpotSchema),
});
export type TemplateBody = z.infer<typeof templateBodySchema>;

export const templateSchema = templateBodySchema.extend({
  id: idSchema,
  spots: z.array(spotNeedsSchema.extend({ id: idSchema })),
});
export type Template = z.infer<typeof templateSchema>;

export const templateListSchema = z.object({ templates: z.array(templateSchema) });
export type TemplateList = z.infer<typeof templateListSchema>;
