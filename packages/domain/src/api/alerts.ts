import { z } from 'zod';

import { idSchema, instantSchema } from './fields';

const alertSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  type: z.enum([
    'reminder',
    'openSpot',
    'helpRequest',
    'tradeUpdate',
    'scheduleChange',
    'certification',
    'equipment',
  ]),
  title: z.string(),
  body: z.string(),
  shiftId: idSchema.nullable(),
  spotId: idSchema.nullable(),
  createdAt: instantSchema,
  read: z.boolean(),
  help: z
    .enum(['open', 'saidCant', 'yours', 'closed'])
    .nullable()
    .describe('For a help request: where it stands for this member'),
});
export type Alert = z.infer<typeof alertSchema>;
export type AlertType = Alert['type'];

export const alertPageSchema = z.object({
  alerts: z.array(alertSchema),
  nextCursor: z.string().nullable(),
  unreadCount: z.int(),
});
export type AlertPage = z.infer<typeof alertPageSchema>;
