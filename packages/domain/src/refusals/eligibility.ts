import { formatDate } from '../time/format';
import { countOf, listOf } from '../wording';
import type { Reason } from './codes';

/** Whether the reason is read by the member whom it is about, or by someone else. */
export type Reader = 'self' | 'other';

const pronouns = {
  self: { subject: 'You', object: 'you', owner: 'your', Owner: 'Your' },
  other: { subject: 'They', object: 'them', owner: 'their', Owner: 'Their' },
};

export function shiftEnded(): Reason {
  return { code: 'shift_ended', message: 'This shift has ended' };
}

export function memberInactive(reader: Reader): Reason {
  return { code: 'member_inactive', message: `${pronouns[reader].Owner} membership is inactive` };
}

export function spotFilled(): Reason {
  return { code: 'spot_filled', message: 'Spot just filled.' };
}

export function missingQualification(names: string[]): Reason {
  return { code: 'missing_qualification', message: `Requires ${listOf(names)}` };
}

export function certificationMissing(reader: Reader, name: string): Reason {
  const message = `${pronouns[reader].Owner} ${name} certification is not on file`;
  return { code: 'certification_missing', message };
}

function certificationLapses(reader: Reader, name: string, when: string): Reason {
  const message = `${pronouns[reader].Owner} ${name} certification ${when}`;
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
  const message = `${pronouns[reader].subject} are already on this shift`;
  return { code: 'already_on_shift', message };
}

export function overlapsShift(reader: Reader, shiftName: string, date: string): Reason {
  const shift = /\bshift$/i.test(shiftName) ? shiftName : `${shiftName} shift`;
  const message = `Overlaps ${pronouns[reader].owner} ${shift} on ${formatDate(date, 'monthAndDay')}`;
  return { code: 'overlapping_shift', message };
}

export function overlapsElsewhere(reader: Reader): Reason {
  const message = reader === 'self' ? 'Overlaps your shift with another department' : 'Not free';
  return { code: 'overlapping_shift', message };
}

export function tooManyHours(reader: Reader, hours: number, limit: number): Reason {
  const length = countOf(Math.ceil(hours * 10) / 10, 'hour');
  const message = `This would put ${pronouns[reader].object} on duty for ${length} straight; the limit is ${limit}`;
  return { code: 'too_many_hours', message };
}

export function tooLittleRest(reader: Reader, hours: number, minimum: number): Reason {
  const rest = countOf(Math.floor(hours * 10) / 10, 'hour');
  const message = `This would leave ${pronouns[reader].object} ${rest} of rest after a full stretch on duty; the minimum is ${minimum}`;
  return { code: 'too_little_rest', message };
}
