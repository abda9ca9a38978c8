import { parseArgs } from 'node:util';
import { z } from 'zod';

import { emailSchema, nameSchema } from '@rigseat/domain';
import { departmentSettingsSchema } from '@rigseat/domain/admin';

export type Founding = { name: string; timezone: string; adminName: string; adminEmail: string };

const USAGE =
  'Usage: npm run department:create -- --name N --timezone Z --admin-name A --admin-email E';

const optionsSchema = z.object({
  name: nameSchema,
  timezone: departmentSettingsSchema.shape.timezone,
  'admin-name': nameSchema,
  'admin-email': emailSchema,
});

/** Reads the arguments of `department:create`, or throws a message that names each one at fault. */
export function readFounding(args: string[]): Founding {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { values } = parseArgs({ args, options });

  const { data, error } = optionsSchema.safeParse(values);
  if (error) {
    const faults = error.issues.map(({ path, message }) =>
      path.join() in values ? `--${path.join()}: ${message}` : `--${path.join()} is missing`,
    );
    throw new Error([...faults, USAGE].join('\n'));
  }
  const { name, timezone, 'admin-name': adminName, 'admin-email': adminEmail } = data;
  return { name, timezone, adminName, adminEmail };
}
