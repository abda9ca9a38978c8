import { z } from 'zod';

import { idSchema, instantSchema, messageSchema } from './fields';

const contactSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  phone: z.string().nullable(),
});

const recipientSchema = contactSchema.extend({
  recentHours: z.number().describe('Station hours in the last 30 days'),
  isAway: z.boolean(),
  saidCant: z.boolean(),
});
export type Recipient = z.infer<typeof recipientSchema>;

export const helpPreviewSchema = z.object({
  recipients: z.array(recipientSchema),
  onHomeShift: z.array(contactSchema.extend({ spotId: idSchema })),
  lastRequest: z.object({ sentAt: instantSchema, officerName: z.string() }).nullable(),
  nextRequestAt: instantSchema.nullable().describe('Null when a request may be sent now'),
});
export type HelpPreview = z.infer<typeof helpPreviewSchema>;

export const helpBodySchema = z.object({ message: messageSchema.default('') });
export type HelpBody = z.infer<typeof helpBodySchema>;

export const helpRequestSchema = z.object({
  id: idSchema,
  spotId: idSchema,
  officerId: idSchema,
  message: z.string(),
  recipientIds: z.array(idSchema),
  sentAt: instantSchema,
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;
