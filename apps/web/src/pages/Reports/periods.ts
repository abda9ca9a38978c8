import { addDays, addMonths, monthOf } from '@rigseat/domain';

export type Days = { from: string; to: string };
type Period = { label: string; days: Days };
/** A report opens on the first. */
export type Periods = [Period, ...Period[]];

function daysOfMonth(today: string, monthsAhead: number): Days {
  const month = addMonths(monthOf(today), monthsAhead);
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

function daysOfYear(year: number): Days {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function calendarPeriods(today: string): Periods {
  const year = Number(today.slice(0, 4));
  return [
    { label: 'This month', days: daysOfMonth(today, 0) },
    { label: 'Last month', days: daysOfMonth(today, -1) },
    { label: 'Next month', days: daysOfMonth(today, 1) },
    { label: 'Last 30 days', days: { from: addDays(today, -29), to: today } },
    { label: 'This year', days: daysOfYear(year) },
    { label: 'Last year', days: daysOfYear(year - 1) },
  ];
}

export function comingPeriods(today: string): Periods {
  const next = (count: number): Period => ({
    label: `Next ${count} days`,
    days: { from: today, to: addDays(today, count) },
  });
  return [next(90), next(180), next(365)];
}
