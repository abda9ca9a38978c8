import { z } from 'zod';

import { idSchema, messageSchema } from './fields';
import { refusalSchema } from './refusal';
import { shiftSchema, spotSummarySchema } from './shifts';

const memberChoiceSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  fromSpot: spotSummarySchema.nullable().describe('The spot that they would be moved from'),
  refusal: refusalSchema.nullable(),
  canOverride: z.boolean(),
});
export type MemberChoice = z.infer<typeof memberChoiceSchema>;

export const memberChoicesSchema = z.object({ members: z.array(memberChoiceSchema) });
export type MemberChoices = z.infer<typeof memberChoicesSchema>;

export const moveBodySchema = z.object({
  memberId: idSchema,
  fromSpotId: idSchema,
  reason: messageSchema.optional(),
  override: z.boolean().optional(),
});
export type MoveBody = z.infer<typeof moveBodySchema>;

export const markedOutSchema = z.object({ shift: shiftSchema, openSpotId: idSchema });
export type MarkedOut = z.infer<typeof markedOutSchema>;

const gapSchema = z.object({
  spot: spotSummarySchema,
  flagged: z.object({ displayName: z.string(), reason: z.string() }).nullable(),
  nobodyFree: z.boolean(),
});
export type Gap = z.infer<typeof gapSchema>;

export const gapListSchema = z.object({ gaps: z.array(gapSchema) });
export type GapList = z.infer<typeof gapListSchema>;

const moveSchema = z.object({ memberId: idSchema, fromSpotId: idSchema, toSpotId: idSchema });

const coverPlanSchema = z.object({
  moves: z.array(moveSchema),
  candidates: z.array(z.object({ id: idSchema, displayName: z.string() })),
  openSpot: spotSummarySchema.nullable().describe('The required spot that is left to fill'),
  sentence: z.string(),
});
export type CoverPlan = z.infer<typeof coverPlanSchema>;

export const coverPlansSchema = z.object({ plans: z.array(coverPlanSchema) });
export type CoverPlans = z.infer<typeof coverPlansSchema>;

export const applyPlanBodySchema = z.object({
  moves: z.array(moveSchema).min(1).max(3),
  reason: messageSchema.optional(),
});
export type ApplyPlanBody = z.infer<typeof applyPlanBodySchema>;

export const appliedPlanSchema = z.object({
  shift: shiftSchema,
  openSpot: coverPlanSchema.shape.openSpot,
});
export type AppliedPlan = z.infer<typeof appliedPlanSchema>;
