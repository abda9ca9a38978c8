import { z } from 'zod';

import { LIMITS } from '../limits';
import { toInstant } from '../time/instant';

const THIS_CENTURY = /^20/;
// PostgreSQL cannot store a NUL, nor half of a surrogate pair in JSON.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.guid('That is not an id').toLowerCase();

export const instantSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Give a date and time with its offset, such as 2027-06-12T07:00:00-05:00',
  })
  .refine((value) => THIS_CENTURY.test(value), 'Give a year from 2000 to 2099')
  .overwrite(toInstant)
  .brand<'Instant'>();

export const dateSchema = z.iso
  .date({ abort: true, error: 'Give a real date, such as 2027-06-12' })
  .refine((value) => THIS_CENTURY.test(value), 'Give a year from 2000 to 2099');

export const monthSchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Give a real month, such as 2027-06');

export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Give a time, such as 07:00' });

export function textSchema(longest: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .max(longest, `Use at most ${longest.toLocaleString('en-US')} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unreadable characters');
}

export const nameSchema = textSchema(LIMITS.nameLength).min(1, 'Enter a name');
export const messageSchema = textSchema(LIMITS.messageLength);
export const reasonSchema = messageSchema.min(1, 'Give a reason');

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .check(z.email('Enter an e-mail address, such as you@department.org'));

export const idParamsSchema = z.object({ id: idSchema });
