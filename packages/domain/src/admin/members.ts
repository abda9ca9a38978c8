import { z } from 'zod';

import { dateSchema, emailSchema, idSchema, nameSchema, textSchema } from '../api/fields';
import { prefsSchema, roleSchema } from '../api/me';
import { spotSummarySchema } from '../api/shifts';
import { qualificationKeysSchema } from './setUp';

export const memberSchema = z.object({
  id: idSchema,
  departmentId: idSchema,
  displayName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  role: roleSchema,
  qualifications: z.array(z.string()),
  active: z.boolean(),
  notifyPrefs: prefsSchema,
  /** A `waiting` invitation is mailed when the department is enabled. */
  invitation: z.enum(['notInvited', 'waiting', 'invited', 'expired', 'accepted']),
  /** One for each qualification that has any on file, with the expiry that counts. */
  certifications: z.array(
    z.object({
      qualification: z.string(),
      expiresOn: dateSchema,
      source: z.enum(['manual', 'tracker']),
    }),
  ),
});
export type Member = z.infer<typeof memberSchema>;

export const memberListSchema = z.object({ members: z.array(memberSchema) });
export type MemberList = z.infer<typeof memberListSchema>;

export const phoneSchema = textSchema(40);

export const memberChangesSchema = z
  .object({
    displayName: nameSchema,
    email: emailSchema.nullable(),
    phone: phoneSchema.nullable().overwrite((phone) => phone || null),
    role: roleSchema,
    qualifications: qualificationKeysSchema,
    active: z.boolean(),
  })
  .partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

export const memberBodySchema = memberChangesSchema.extend({
  displayName: nameSchema,
  /** False adds the member without inviting them. */
  invite: z.boolean().optional(),
});
export type MemberBody = z.infer<typeof memberBodySchema>;

export const certificationsBodySchema = z.object({
  certifications: z
    .array(z.object({ qualification: nameSchema, expiresOn: dateSchema }))
    .max(200, 'Give at most 200 certifications'),
});
export type CertificationsBody = z.infer<typeof certificationsBodySchema>;

/** The spots that would open. One that is under way has only its remaining hours. */
export const removalPreviewSchema = z.object({ spots: z.array(spotSummarySchema) });
export type RemovalPreview = z.infer<typeof removalPreviewSchema>;

export const inviteBodySchema = z.object({
  memberIds: z.array(idSchema).max(10_000, 'Invite at most 10,000 members at once'),
});

export const invitedSchema = z.object({ invited: z.int() });
export type Invited = z.infer<typeof invitedSchema>;
