import { z } from 'zod';

import { dateSchema, idSchema, timeOfDaySchema } from './fields';

const datesAwaySchema = z
  .object({ kind: z.literal('dates'), firstDay: dateSchema, lastDay: dateSchema })
  .refine((away) => away.firstDay <= away.lastDay, {
    path: ['lastDay'],
    error: 'The last day cannot be before the first',
  });

const weeklyAwaySchema = z.object({
  kind: z.literal('weekly'),
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose a day').max(7).describe('Monday is 1'),
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema.describe('On the next day, unless it is later than the start'),
});

export const timeAwayBodySchema = z.discriminatedUnion('kind', [datesAwaySchema, weeklyAwaySchema]);
export type TimeAwayBody = z.infer<typeof timeAwayBodySchema>;

export const timeAwaySchema = z.intersection(z.object({ id: idSchema }), timeAwayBodySchema);
export type TimeAway = z.infer<typeof timeAwaySchema>;

export const timeAwayListSchema = z.object({ timeAway: z.array(timeAwaySchema) });
export type TimeAwayList = z.infer<typeof timeAwayListSchema>;
