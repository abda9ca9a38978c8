import { z } from 'zod';

import { dateSchema, idSchema, nameSchema } from '../api/fields';
import { LIMITS } from '../limits';

export const PATTERN_LIMITS = { cycleDays: 84, everyWeeks: 12, crews: 12 } as const;

const weeksMessage = `Give a number of weeks from 1 to ${PATTERN_LIMITS.everyWeeks}`;
const offsetMessage = `Give a number of days from 0 to ${PATTERN_LIMITS.cycleDays - 1}`;

export const repeatSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('weekly'),
    weekdays: z
      .array(z.int().min(1).max(7))
      .min(1, 'Choose at least one day')
      .max(7)
      .describe('Monday is 1 and Sunday is 7'),
    everyWeeks: z
      .int(weeksMessage)
      .min(1, weeksMessage)
      .max(PATTERN_LIMITS.everyWeeks, weeksMessage),
  }),
  z.object({
    kind: z.literal('rotation'),
    cycle: z
      .string()
      .max(PATTERN_LIMITS.cycleDays, `A cycle can be at most ${PATTERN_LIMITS.cycleDays} days long`)
      .regex(/^0*1[01]*$/, 'Write 1 for each day on and 0 for each day off, such as 110000'),
  }),
]);
export type Repeat = z.infer<typeof repeatSchema>;

function areAllDifferent(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

const crewSchema = z.object({
  name: nameSchema,
  offsetDays: z
    .int(offsetMessage)
    .min(0, offsetMessage)
    .max(PATTERN_LIMITS.cycleDays - 1, offsetMessage)
    .describe('In a rotation, how many days after the anchor date this crew starts its cycle'),
  seats: z
    .array(z.object({ spotId: idSchema.describe("One of the template's"), memberId: idSchema }))
    .max(LIMITS.spotsPerShift)
    .refine((seats) => areAllDifferent(seats.map(({ spotId }) => spotId)), 'Give a spot one member')
    .refine(
      (seats) => areAllDifferent(seats.map(({ memberId }) => memberId)),
      'A member can have only one spot in a crew',
    ),
});
export type Crew = z.infer<typeof crewSchema>;

export const patternBodySchema = z.object({
  templateId: z.string().min(1, 'Choose a template').pipe(idSchema),
  stationId: z.string().min(1, 'Choose a station').pipe(idSchema),
  anchorDate: dateSchema.describe('The first day of the cycle, or of the first week'),
  repeat: repeatSchema,
  crews: z
    .array(crewSchema)
    .max(PATTERN_LIMITS.crews, `A pattern can have at most ${PATTERN_LIMITS.crews} crews`),
});
export type PatternBody = z.infer<typeof patternBodySchema>;

export const patternSchema = patternBodySchema.extend({ id: idSchema, station: z.string() });
export type Pattern = z.infer<typeof patternSchema>;

export const patternListSchema = z.object({ patterns: z.array(patternSchema) });
export type PatternList = z.infer<typeof patternListSchema>;

const crewChoiceSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  active: z.boolean(),
  qualifiesAs: z.array(z.string()).describe('The qualifications that they hold or cover today'),
});
export type CrewChoice = z.infer<typeof crewChoiceSchema>;

export const crewChoicesSchema = z.object({ members: z.array(crewChoiceSchema) });
export type CrewChoices = z.infer<typeof crewChoicesSchema>;
