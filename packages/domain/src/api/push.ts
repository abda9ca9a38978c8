import { z } from 'zod';

import { idSchema, instantSchema } from './fields';

/** The one socket.io event. A socket signs in with `auth: { token }`. */
export const PUSH_EVENT = 'push';

const noticeSchema = z.object({
  id: z.string().describe('The same by every route, so that the phone shows it once'),
  title: z.string(),
  body: z.string(),
  departmentId: idSchema,
  shiftId: idSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const pushMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alert'), notice: noticeSchema }),
  z.object({ kind: z.literal('scheduleChanged'), departmentId: idSchema }),
  // Sent on each connection, so that the phone catches up on what it missed.
  z.object({ kind: z.literal('connected') }),
  z.object({ kind: z.literal('signedOut') }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** What a phone needs to notify its owner, across all their departments. */
export const syncSchema = z.object({
  alerts: z
    .array(noticeSchema.extend({ createdAt: instantSchema }))
    .describe('Recent unread alerts that go by push and are still true'),
  reminders: z
    .array(noticeSchema.extend({ at: instantSchema }))
    .describe('Reminders yet to fall due, soonest first'),
});
export type Sync = z.infer<typeof syncSchema>;
