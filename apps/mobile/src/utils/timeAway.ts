import { countOf, daysBetween, formatDate, listOf, type TimeAwayBody } from '@rigseat/domain';

/** In the order of the month grid. Monday is 1. */
export const WEEKDAYS = [
  { number: 7, name: 'Sunday' },
  { number: 1, name: 'Monday' },
  { number: 2, name: 'Tuesday' },
  { number: 3, name: 'Wednesday' },
  { number: 4, name: 'Thursday' },
  { number: 5, name: 'Friday' },
  { number: 6, name: 'Saturday' },
].map((day) => ({ ...day, shortName: day.name.slice(0, 3) }));

export function describeTimeAway(away: TimeAwayBody): { title: string; subtitle: string } {
  if (away.kind === 'dates') {
    const days = daysBetween(away.firstDay, away.lastDay) + 1;
    const last = formatDate(away.lastDay, 'withYear');
    const title = days === 1 ? last : `${formatDate(away.firstDay, 'monthAndDay')} – ${last}`;
    return { title, subtitle: countOf(days, 'day') };
  }

  const days = WEEKDAYS.filter(({ number }) => away.weekdays.includes(number));
  const names = days.length === WEEKDAYS.length ? 'day' : listOf(days.map((day) => day.shortName));
  const nextDay = away.endTime <= away.startTime ? ' the next day' : '';
  return { title: `Every ${names}`, subtitle: `${away.startTime} – ${away.endTime}${nextDay}` };
}
