import { formatDate } from '../time/format';
import { countOf, listOf } from '../wording';
import type { Reason } from './codes';

/** Whether the reason is read by the member whom it is about, or by someone else. */
export type Reader = 'self' | 'other';

const whom = { self: 'you', other: 'them' };

export function shiftEnded(): Reason {
  return { code: 'shift_ended', message: 'This shift has ended' };
}

export function memberInactive(reader: Reader): Reason {
  const message = reader === 'self' ? 'Your membership is inactive' : 'Membership is inactive';
  return { code: 'member_inactive', message };
}

export function spotFilled(): Reason {
  return { code: 'spot_filled', message: 'Spot just filled.' };
}

export function missingQualification(names: string[]): Reason {
  return { code: 'missing_qualification', message: `Requires ${listOf(names)}` };
}

function certification(reader: Reader, name: string): string {
  return reader === 'self' ? `Your ${name} certification` : `${name} certification`;
}

export function certificationMissing(reader: Reader, name: string): Reason {
  const message = `${certification(reader, name)} is not on file`;
  return { code: 'certification_missing', message };
}

function certificationLapses(reader: Reader, name: string, when: string): Reason {
  const message = `${certification(reader, name)} ${when}`;
  return { code: 'certification_expired', message };
}

export function alreadyExpired(reader: Reader, name: string, expiresOn: string): Reason {
  return certificationLapses(reader, name, `expired on ${formatDate(expiresOn, 'withYear')}`);
}

export function expiresBeforeShift(
  reader: Reader,
  name: string,
  expiresOn: string,
  days: number,
): Reason {
  const date = formatDate(expiresOn, 'withYear');
  return certificationLapses(
    reader,
    name,
    `expires ${countOf(days, 'day')} before this shift (${date})`,
  );
}

export function expiresDuringShift(reader: Reader, name: string, expiresOn: string): Reason {
  const date = formatDate(expiresOn, 'withYear');
  return certificationLapses(reader, name, `expires before this shift ends (${date})`);
}

export function alreadyOnShift(reader: Reader): Reason {
  const message = reader === 'self' ? 'You are already on this shift' : 'Already on this shift';
  return { code: 'already_on_shift', message };
}

export function overlapsShift(reader: Reader, shiftName: string, date: string): Reason {
  const shift = /\bshift$/i.test(shiftName) ? shiftName : `${shiftName} shift`;
  const whose = reader === 'self' ? 'your' : 'their';
  const message = `Overlaps ${whose} ${shift} on ${formatDate(date, 'monthAndDay')}`;
  return { code: 'overlapping_shift', message };
}

export function overlapsElsewhere(reader: Reader): Reason {
  const message = reader === 'self' ? 'Overlaps your shift with another department' : 'Not free';
  return { code: 'overlapping_shift', message };
}

export function tooManyHours(reader: Reader, hours: number, limit: number): Reason {
  const length = countOf(Math.ceil(hours * 10) / 10, 'hour');
  const message = `This would put ${whom[reader]} on duty for ${length} straight; the limit is ${limit}`;
  return { code: 'too_many_hours', message };
}

export function tooLittleRest(reader: Reader, hours: number, minimum: number): Reason {
  const rest = countOf(Math.floor(hours * 10) / 10, 'hour');
  const message = `This would leave ${whom[reader]} ${rest} of rest after a full stretch on duty; the minimum is ${minimum}`;
  return { code: 'too_little_rest', message };
}

/** A reason that is about someone other than its reader: "June Park: Requires Medic". */
export function concerning(name: string, reason: Reason): Reason {
  return { code: reason.code, message: `${name}: ${reason.message}` };
}
