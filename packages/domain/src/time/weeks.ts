import { addDays, monthOf, weekdayOf } from './calendar';

/** The month's dates in rows from Sunday to Saturday, with null for the days of other months. */
export function weeksOf(month: string): (string | null)[][] {
  const first = `${month}-01`;
  const weeks = [];

  let sunday = addDays(first, -(weekdayOf(first) % 7));
  while (monthOf(sunday) <= month) {
    const dates = Array.from({ length: 7 }, (_, weekday) => addDays(sunday, weekday));
    weeks.push(dates.map((date) => (monthOf(date) === month ? date : null)));
    sunday = addDays(sunday, 7);
  }
  return weeks;
}
