import {
  type Assignment,
  DAY,
  daysBetween,
  formatDuration,
  type Instant,
  localDate,
  reportDeadline,
  timeBetween,
} from '@rigseat/domain';

type Countdown = { status: string; headline: string };

function describeWait(now: Instant, start: Instant, zone: string): string {
  const wait = timeBetween(now, start);
  if (wait < 2 * DAY) return formatDuration(wait);
  return `${daysBetween(localDate(now, zone), localDate(start, zone))} days`;
}

export function countdownOf(assignment: Assignment, now: Instant, zone: string): Countdown {
  const { start, end, clockedInAt, isHomeShift } = assignment;

  if (now < start) {
    return { status: 'Your next shift', headline: `Starts in ${describeWait(now, start, zone)}` };
  }
  if (now >= end) {
    const left = formatDuration(timeBetween(now, reportDeadline(assignment)));
    return { status: 'Report due', headline: `${left} to file` };
  }

  const headline = `${formatDuration(timeBetween(now, end))} left`;
  if (isHomeShift) return { status: 'On call', headline };
  return { status: clockedInAt ? 'On duty' : 'Under way', headline };
}
