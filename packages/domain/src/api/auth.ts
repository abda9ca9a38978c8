import { z } from 'zod';

import { LIMITS } from '../limits';
import { emailSchema, idSchema } from './fields';

const passwordSchema = z
  .string('Enter your password')
  .max(LIMITS.longestPassword, `Use at most ${LIMITS.longestPassword} characters`);

export const newPasswordSchema = passwordSchema.min(
  LIMITS.shortestPassword,
  `Use at least ${LIMITS.shortestPassword} characters`,
);

export const loginBodySchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type LoginBody = z.infer<typeof loginBodySchema>;

export const signedInSchema = z.object({ status: z.literal('signed_in'), token: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;

export const codeRequiredSchema = z.object({
  status: z.literal('mfa_required'),
  challengeId: idSchema,
});
export type CodeRequired = z.infer<typeof codeRequiredSchema>;

export const loginAnswerSchema = z.discriminatedUnion('status', [
  signedInSchema,
  codeRequiredSchema,
]);
export type LoginAnswer = z.infer<typeof loginAnswerSchema>;

export const codeBodySchema = z.object({
  challengeId: idSchema,
  code: z
    .string('Enter the six digits')
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits'),
});
export type CodeBody = z.infer<typeof codeBodySchema>;

export const resendCodeBodySchema = codeBodySchema.pick({ challengeId: true });

export const forgotPasswordBodySchema = z.object({ email: emailSchema });
export type ForgotPasswordBody = z.infer<typeof forgotPasswordBodySchema>;
