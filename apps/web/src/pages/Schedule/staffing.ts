import { type Fill, fillOf, type Shift, type Spot } from '@rigseat/domain';

/** The required spots that nobody holds, or that someone holds who is no longer eligible. */
export function gapsOf({ spots }: Shift): Spot[] {
  return spots.filter((spot) => spot.required && (spot.assigneeId === null || spot.flag));
}

export type Staffing = Omit<Fill, 'needsHelp'> & { gaps: number };

export function staffingOf(shifts: Shift[]): Staffing {
  const { filled, total } = fillOf(shifts.flatMap(({ spots }) => spots));
  return { filled, total, gaps: shifts.flatMap(gapsOf).length };
}
