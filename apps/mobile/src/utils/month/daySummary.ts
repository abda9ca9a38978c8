import { type Fill, fillOf, groupBy, type Shift } from '@rigseat/domain';

import { isOnShift } from '../shifts';
import { leftOutOf, type OwnSpot } from './shiftFilter';

const MOST_BARS = 4;

/** With a total of 0 it is only the member's mark, for a shift that the filter leaves out. */
export type DayBar = Fill & { name: string; isMine: boolean };

export type DaySummaries = Record<string, DayBar[]>;

function toBar(name: string, shifts: Shift[], memberId: string): DayBar {
  const fills = shifts.map((shift) => fillOf(shift.spots));
  return {
    name,
    filled: fills.reduce((sum, fill) => sum + fill.filled, 0),
    total: fills.reduce((sum, fill) => sum + fill.total, 0),
    needsHelp: fills.some((fill) => fill.needsHelp),
    isMine: shifts.some((shift) => isOnShift(shift, memberId)),
  };
}

/** Beside station shifts, others' optional on-call duty would only read as a crew that is short. */
function withoutOptionalOnCall(shifts: Shift[], memberId: string): Shift[] {
  const others = shifts.filter(
    (shift) =>
      !shift.isHomeShift || isOnShift(shift, memberId) || shift.spots.some((spot) => spot.required),
  );
  return others.length > 0 ? others : shifts;
}

/** A bar for each shift while they fit in a day. Past that, shifts of one name share a bar. */
function toBars(shifts: Shift[], memberId: string): DayBar[] {
  if (shifts.length <= MOST_BARS)
    return shifts.map((shift) => toBar(shift.name, [shift], memberId));

  const byName = [...groupBy(shifts, (shift) => shift.name)];
  if (byName.length > MOST_BARS) return [toBar('All shifts', shifts, memberId)];
  return byName.map(([name, namesakes]) => toBar(name, namesakes, memberId));
}

function toOwnMark({ shiftName, station }: OwnSpot): DayBar {
  return {
    name: `${shiftName} at ${station}`,
    filled: 0,
    total: 0,
    needsHelp: false,
    isMine: true,
  };
}

export function summarizeDays(
  shifts: Shift[],
  memberId: string,
  ownSpots: OwnSpot[] = [],
): DaySummaries {
  const summaries: DaySummaries = {};
  for (const [date, ofDay] of groupBy(shifts, (shift) => shift.date)) {
    summaries[date] = toBars(withoutOptionalOnCall(ofDay, memberId), memberId);
  }
  for (const spot of leftOutOf(shifts, ownSpots)) {
    summaries[spot.date] = [...(summaries[spot.date] ?? []), toOwnMark(spot)];
  }
  return summaries;
}

/** "Night, 2 of 4 filled, needs help" */
export function describeBar({ name, filled, total, isMine, needsHelp }: DayBar): string {
  const count = total > 0 && `${filled} of ${total} filled`;
  return [name, count, isMine && 'yours', needsHelp && 'needs help'].filter(Boolean).join(', ');
}
