import { type Fill, fillOf, groupBy, type Shift } from '@rigseat/domain';

import { isOnShift } from '../shifts';

const MOST_BARS = 4;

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

export function summarizeDays(shifts: Shift[], memberId: string): DaySummaries {
  const byDate = [...groupBy(shifts, (shift) => shift.date)];
  return Object.fromEntries(
    byDate.map(([date, ofDay]) => [date, toBars(withoutOptionalOnCall(ofDay, memberId), memberId)]),
  );
}

/** "Night, 2 of 4 filled, needs help" */
export function describeBar({ name, filled, total, isMine, needsHelp }: DayBar): string {
  const marks = [isMine && 'yours', needsHelp && 'needs help'].filter(Boolean);
  return [name, `${filled} of ${total} filled`, ...marks].join(', ');
}
