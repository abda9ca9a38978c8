import { z } from 'zod';

import {
  codeRequiredSchema,
  loginBodySchema,
  newPasswordSchema,
  signedInSchema,
} from '../api/auth';
import { textSchema } from '../api/fields';
import { roleSchema } from '../api/me';

/** The website sends this header with every call. A form or script on another site cannot. */
export const WEBSITE_HEADER = 'X-Rigseat-Website';

/** The website's session is in a cookie, so its answers hold no token. */
export const webSignedInSchema = signedInSchema.omit({ token: true });
export const webLoginAnswerSchema = z.discriminatedUnion('status', [
  webSignedInSchema,
  codeRequiredSchema,
]);
export type WebLoginAnswer = z.infer<typeof webLoginAnswerSchema>;

export const linkQuerySchema = z.object({ token: textSchema(200) });

export const invitationSchema = z.object({
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  departmentName: z.string(),
  hasAccount: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** Someone with an account gives its password. A new person's must also pass `newPasswordSchema`. */
export const acceptInvitationBodySchema = linkQuerySchema.extend({
  password: loginBodySchema.shape.password,
});
export type AcceptInvitationBody = z.infer<typeof acceptInvitationBodySchema>;

export const resetPasswordBodySchema = linkQuerySchema.extend({ password: newPasswordSchema });
export type ResetPasswordBody = z.infer<typeof resetPasswordBodySchema>;
