import type { Reason } from '../refusals/codes';
import { faultyField } from '../refusals/general';
import { addDays, daysBetween, weekdayOf } from '../time/calendar';
import { listOf } from '../wording';
import { type Crew, PATTERN_LIMITS, type PatternBody } from './patterns';

export type Recurrence = Pick<PatternBody, 'anchorDate' | 'repeat' | 'crews'>;

/** A day on which a pattern has a shift, and the standing crew that works it, if there is one. */
export type Turn = { date: string; crew: Crew | undefined };

export const ROTATION_PRESETS = [
  { name: '24/48', cycle: '100' },
  { name: '48/96', cycle: '110000' },
  { name: '24/72', cycle: '1000' },
  { name: 'Nine-day swing', cycle: '101010000' },
  { name: '2-2-3', cycle: '11001110011000' },
] as const;

function isOnDuty(cycle: string, offsetDays: number, day: number): boolean {
  return cycle.at((day - offsetDays) % cycle.length) === '1';
}

/** Evenly spaced starts for as many crews as can share a cycle without meeting. */
export function suggestOffsets(cycle: string): number[] {
  for (let crews = PATTERN_LIMITS.crews; crews > 1; crews -= 1) {
    if (cycle.length % crews !== 0) continue;
    const offsets = Array.from({ length: crews }, (_, index) => (index * cycle.length) / crews);
    const doMeet = [...cycle].some(
      (_, day) => offsets.filter((offset) => isOnDuty(cycle, offset, day)).length > 1,
    );
    if (!doMeet) return offsets;
  }
  return [0];
}

export function findRotationRefusal({ repeat, crews }: Recurrence): Reason | null {
  if (repeat.kind !== 'rotation') return null;
  if (crews.length === 0) return faultyField('crews', 'A rotation needs at least one crew');

  for (let day = 0; day < repeat.cycle.length; day += 1) {
    const onDuty = crews.filter((crew) => isOnDuty(repeat.cycle, crew.offsetDays, day));
    if (onDuty.length > 1) {
      const names = listOf(onDuty.map(({ name }) => name));
      return faultyField('crews', `${names} would share day ${day + 1} of the cycle`);
    }
  }
  return null;
}

function turnOn({ anchorDate, repeat, crews }: Recurrence, date: string): Turn | null {
  const day = daysBetween(anchorDate, date);
  if (day < 0) return null;

  if (repeat.kind === 'rotation') {
    const crew = crews.find(({ offsetDays }) => isOnDuty(repeat.cycle, offsetDays, day));
    return crew ? { date, crew } : null;
  }

  const week = Math.floor(day / 7);
  if (week % repeat.everyWeeks !== 0 || !repeat.weekdays.includes(weekdayOf(date))) return null;
  // The crews of a weekly pattern take a week each.
  return { date, crew: crews[(week / repeat.everyWeeks) % crews.length] };
}

export function turnsBetween(pattern: Recurrence, from: string, to: string): Turn[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) =>
    turnOn(pattern, addDays(from, day)),
  ).filter((turn) => turn !== null);
}
