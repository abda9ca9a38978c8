import { LIMITS } from '../limits';
import { formatDate } from '../time/format';
import { listOf } from '../wording';
import type { Reason } from './codes';
import { faultyField } from './general';

export type DoubleBooking = { name: string; date: string; clash: Reason };

export function wouldDoubleBook(bookings: DoubleBooking[]): Reason {
  const people = bookings.map(
    ({ name, date, clash }) => `${name} on ${formatDate(date, 'monthAndDay')} (${clash.message})`,
  );
  return { code: 'overlapping_shift', message: `These hours would double-book ${listOf(people)}` };
}

export function alreadyWorked(label: string, date: string): Reason {
  const spot = `${label} on ${formatDate(date, 'monthAndDay')}`;
  return { code: 'already_worked', message: `${spot} has been worked, and those hours are kept` };
}

export function noPatternChosen(): Reason {
  return faultyField('patternIds', 'Choose at least one pattern');
}

export function nothingToCarry(): Reason {
  return faultyField(
    'scope',
    'Later shifts get only what you change here, and nothing has changed',
  );
}

export function crewInThePast(): Reason {
  return faultyField('start', 'A shift with a crew cannot move into the past');
}

export function wrongSpotCount(count: number): Reason {
  return faultyField(
    'spots',
    `This would leave a later shift with ${count} spots; it can have 1 to ${LIMITS.spotsPerShift}`,
  );
}
