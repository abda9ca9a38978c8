import {
  countOf,
  daysBetween,
  formatDate,
  listOf,
  type TimeAwayBody,
  WEEKDAYS,
} from '@rigseat/domain';

export function describeTimeAway(away: TimeAwayBody): { title: string; subtitle: string } {
  if (away.kind === 'dates') {
    const days = daysBetween(away.firstDay, away.lastDay) + 1;
    const last = formatDate(away.lastDay, 'withYear');
    const title = days === 1 ? last : `${formatDate(away.firstDay, 'monthAndDay')} – ${last}`;
    return { title, subtitle: countOf(days, 'day') };
  }

  const days = WEEKDAYS.filter(({ number }) => away.weekdays.includes(number));
  const names = days.length === WEEKDAYS.length ? 'day' : listOf(days.map((day) => day.name));
  const nextDay = away.endTime <= away.startTime ? ' the next day' : '';
  return { title: `Every ${names}`, subtitle: `${away.startTime} – ${away.endTime}${nextDay}` };
}
