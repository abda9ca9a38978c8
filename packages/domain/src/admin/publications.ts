import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from '../api/fields';
import { refusalSchema } from '../api/refusal';
import { LIMITS } from '../limits';
import { daysBetween } from '../time/calendar';

const MOST_PATTERNS = 2000;

export const publishBodySchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    patternIds: z
      .array(idSchema)
      .max(MOST_PATTERNS)
      .optional()
      .describe('Left out, every pattern is published'),
    replaceCancelled: z
      .boolean()
      .optional()
      .describe('Also publish the days whose shift was published before and then cancelled'),
    fillOpenSpots: z
      .boolean()
      .optional()
      .describe('Also put crews on the open spots of shifts that their pattern published before'),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first',
  })
  .refine(({ from, to }) => daysBetween(from, to) < LIMITS.publishDays, {
    path: ['to'],
    error: `Publish at most ${LIMITS.publishDays} days at once`,
  });
export type PublishBody = z.infer<typeof publishBodySchema>;

const keptOffSchema = z.object({
  memberId: idSchema,
  displayName: z.string(),
  station: z.string(),
  shiftName: z.string(),
  label: z.string(),
  refusal: refusalSchema.describe('As it reads on the first of the dates'),
  dates: z.array(dateSchema),
});
export type KeptOff = z.infer<typeof keptOffSchema>;

export const publishOutcomeSchema = z.object({
  shifts: z.int().describe('New shifts'),
  filledSpots: z.int(),
  gaps: z.int().describe('Required spots of the new shifts that are left open'),
  alreadyThere: z.int().describe('Shifts left out because the schedule has them'),
  cancelled: z.int().describe('Shifts left out because they were cancelled'),
  keptOff: z.array(keptOffSchema),
});
export type PublishOutcome = z.infer<typeof publishOutcomeSchema>;

export const publicationSchema = z.object({
  id: idSchema,
  from: dateSchema,
  to: dateSchema,
  startedAt: instantSchema,
  steps: z.int(),
  stepsDone: z.int(),
  outcome: publishOutcomeSchema.nullable().describe('Null until every step is done'),
});
export type Publication = z.infer<typeof publicationSchema>;

export const latestPublicationSchema = z.object({ publication: publicationSchema.nullable() });
export type LatestPublication = z.infer<typeof latestPublicationSchema>;

export const shiftCrewsSchema = z.object({
  crews: z.array(z.object({ shiftId: idSchema, name: z.string() })),
});
export type ShiftCrews = z.infer<typeof shiftCrewsSchema>;
