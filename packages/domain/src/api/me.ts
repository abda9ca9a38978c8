import { z } from 'zod';

import { dateSchema, idSchema } from './fields';

export const roleSchema = z.enum(['member', 'officer', 'admin'], 'Choose member, officer or admin');
export type Role = z.infer<typeof roleSchema>;

const membershipSchema = z.object({
  memberId: idSchema,
  departmentId: idSchema,
  role: roleSchema,
  displayName: z.string(),
  departmentName: z.string(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const meSchema = z.object({
  id: idSchema,
  email: z.string(),
  memberships: z.array(membershipSchema),
});
export type Me = z.infer<typeof meSchema>;

export const prefsSchema = z.object({
  reminderPush: z.boolean(),
  reminderEmail: z.boolean(),
  openSpotPush: z.boolean(),
  openSpotEmail: z.boolean(),
  leadHours: z.literal([1, 12, 24], 'Choose 1, 12 or 24 hours'),
});
export type Prefs = z.infer<typeof prefsSchema>;

/** One row for each qualification that the member holds, with the expiry that counts. */
export const myCertificationsSchema = z.object({
  certifications: z.array(
    z.object({
      qualification: z.string(),
      name: z.string(),
      expiresOn: dateSchema.nullable(),
      needsCertification: z.boolean(),
    }),
  ),
});
export type MyCertifications = z.infer<typeof myCertificationsSchema>;

export const calendarLinkSchema = z.object({ url: z.string().nullable() });
export type CalendarLink = z.infer<typeof calendarLinkSchema>;
