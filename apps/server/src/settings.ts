import { z } from 'zod';

const REQUIRED = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'SESSION_SECRET', 'PUBLIC_URL'];

function wholeNumberUpTo(most: number) {
  return z.coerce.number(`must be a whole number from 0 to ${most}`).int().min(0).max(most);
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.string(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }),
    MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
    SESSION_SECRET: z.string().min(32, 'must be at least 32 characters'),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' }),
    HOST: z.string().optional(),
    PORT: wholeNumberUpTo(65_535).default(4000),
    TRUST_PROXY: wholeNumberUpTo(10).default(0),
  })
  .transform((values) => ({
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    sessionSecret: values.SESSION_SECRET,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    host: values.HOST,
    port: values.PORT,
    trustProxy: values.TRUST_PROXY,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one sentence that names every setting that is missing, or else every one at fault. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const missing = REQUIRED.filter((name) => !given[name]);
  if (missing.length > 0) throw new Error(`These settings are missing: ${missing.join(', ')}.`);

  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new Error(
    `${error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; ')}.`,
  );
}
