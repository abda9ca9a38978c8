import type { Reason } from '../refusals/codes';
import {
  alreadyExpired,
  alreadyOnShift,
  certificationMissing,
  expiresBeforeShift,
  expiresDuringShift,
  memberInactive,
  missingQualification,
  overlapsElsewhere,
  overlapsShift,
  shiftEnded,
  spotFilled,
} from '../refusals/eligibility';
import { daysBetween } from '../time/calendar';
import { overlaps } from '../time/hours';
import { localDate } from '../time/zone';
import { NOT_ON_FILE, qualificationName } from './credentials';
import type { Question } from './question';

export function hasNotEnded({ spot, now }: Question): Reason | null {
  return now < spot.end ? null : shiftEnded();
}

export function isActive({ candidate, reader }: Question): Reason | null {
  return candidate.active ? null : memberInactive(reader);
}

export function isEmpty({ spot }: Question): Reason | null {
  return spot.assigneeId === null ? null : spotFilled();
}

export function holdsQualifications({ candidate, spot, rules }: Question): Reason | null {
  const missing = spot.requiredQuals.filter((key) => !candidate.credentials.has(key));
  if (missing.length === 0) return null;
  return missingQualification(missing.map((key) => qualificationName(key, rules.qualifications)));
}

export function staysCertified({ candidate, spot, rules, now, reader }: Question): Reason | null {
  const endDate = localDate(spot.end, rules.timezone);
  const lapsing = spot.requiredQuals
    .map((key) => candidate.credentials.get(key))
    .find((credential) => credential && credential.validThrough < endDate);
  if (!lapsing) return null;

  const { name, validThrough } = lapsing;
  if (validThrough === NOT_ON_FILE) return certificationMissing(reader, name);

  const today = localDate(now, rules.timezone);
  if (validThrough < today) return alreadyExpired(reader, name, validThrough);

  const days = daysBetween(validThrough, localDate(spot.start, rules.timezone));
  if (days > 0) return expiresBeforeShift(reader, name, validThrough, days);
  return expiresDuringShift(reader, name, validThrough);
}

// Two parts of one shift may be held together, so long as their hours differ.
export function isNotOnShift({ candidate, spot, reader }: Question): Reason | null {
  const isOnShift = candidate.heldSpots.some(
    (held) => held.shiftId === spot.shiftId && overlaps(held, spot),
  );
  return isOnShift ? alreadyOnShift(reader) : null;
}

export function isFree({ candidate, spot, rules, reader }: Question): Reason | null {
  const clash = candidate.heldSpots.find((held) => overlaps(held, spot));
  if (clash) return overlapsShift(reader, clash.shiftName, localDate(clash.start, rules.timezone));

  const isBusyElsewhere = candidate.busyElsewhere.some((hours) => overlaps(hours, spot));
  return isBusyElsewhere ? overlapsElsewhere(reader) : null;
}
