import { daysBetween } from '@rigseat/domain';
import type { Recurrence, Template, Turn } from '@rigseat/domain/admin';

function doOverlap(turns: Turn[], { lengthMinutes }: Template): boolean {
  return turns.some(({ date }, index) => {
    const next = turns[index + 1];
    return next !== undefined && daysBetween(date, next.date) * 24 * 60 < lengthMinutes;
  });
}

function leavesDaysOut({ repeat, crews }: Recurrence): boolean {
  if (repeat.kind !== 'rotation') return false;
  const daysOn = repeat.cycle.replaceAll('0', '').length;
  return daysOn * crews.length < repeat.cycle.length;
}

/** What a pattern may do, but seldom means to. */
export function findWarnings(pattern: Recurrence, turns: Turn[], template?: Template): string[] {
  const warnings = [];
  if (leavesDaysOut(pattern)) {
    warnings.push(
      'A day that no crew works gets no shift. To open such days for sign-up, add a crew with nobody on it.',
    );
  }
  if (template && doOverlap(turns, template)) {
    warnings.push(
      'A new shift would start before the last one has ended. For days in a row, such as 48/96, use a 24-hour template.',
    );
  }
  return warnings;
}
