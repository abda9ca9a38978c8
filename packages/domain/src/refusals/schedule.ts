import { formatDate } from '../time/format';
import { listOf } from '../wording';
import type { Reason } from './codes';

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
