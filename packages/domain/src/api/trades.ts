import { z } from 'zod';

import { TRADE_STEPS } from '../rules/tradeSteps';
import { idSchema, instantSchema, reasonSchema } from './fields';
import { refusalSchema } from './refusal';
import { partSchema, spotSummarySchema } from './shifts';

const tradeEventSchema = z.object({
  step: z.enum(TRADE_STEPS),
  at: instantSchema,
  actorName: z.string().nullable().describe('Null when Rigseat took the step'),
  pickerId: idSchema.nullable(),
  reason: z.string().nullable(),
});
export type TradeEvent = z.infer<typeof tradeEventSchema>;

export const tradeSchema = z.object({
  id: idSchema,
  spotId: idSchema,
  returnSpotId: idSchema.nullable(),
  fromMemberId: idSchema,
  fromName: z.string(),
  toMemberId: idSchema.nullable().describe('The picker, or the one person whom it is offered to'),
  toName: z.string().nullable(),
  isToOnePerson: z.boolean(),
  state: z.enum(['offered', 'pending', 'completed', 'cancelled']),
  declineReason: z.string().nullable(),
  createdAt: instantSchema,
  spot: spotSummarySchema,
  returnSpot: spotSummarySchema.nullable().describe('In a swap, what the giver takes in return'),
  refusal: refusalSchema
    .nullable()
    .describe('Null when the caller may pick up the offer, or approve the pending trade'),
  history: z.array(tradeEventSchema),
});
export type Trade = z.infer<typeof tradeSchema>;

export const tradeListSchema = z.object({ trades: z.array(tradeSchema) });
export type TradeList = z.infer<typeof tradeListSchema>;

export const offerBodySchema = partSchema.extend({
  spotId: idSchema,
  toMemberId: idSchema.nullish(),
  returnSpotId: idSchema.nullish(),
});
export type OfferBody = z.infer<typeof offerBodySchema>;

export const approveBodySchema = z.object({
  toMemberId: idSchema.describe('The picker whom the officer saw'),
});
export type ApproveBody = z.infer<typeof approveBodySchema>;

export const declineBodySchema = approveBodySchema.extend({ reason: reasonSchema });
export type DeclineBody = z.infer<typeof declineBodySchema>;

/** Who could take a spot, outright or in a swap for one of their own. */
export const tradePartnersSchema = z.object({
  members: z.array(z.object({ id: idSchema, displayName: z.string(), onlyBySwap: z.boolean() })),
});
export type TradePartners = z.infer<typeof tradePartnersSchema>;

/** A partner's spots that the giver could take in return. */
export const swapChoicesSchema = z.object({ spots: z.array(spotSummarySchema) });
export type SwapChoices = z.infer<typeof swapChoicesSchema>;
