import {
  type Assignment,
  type DutyAction,
  type Instant,
  nextDutyAction,
  timeBetween,
} from '@rigseat/domain';

/** An assignment, with what its holder can do about it now. */
export type Duty = Assignment & { action: DutyAction | null };

type Situation = { now: Instant; clockInWindowMin: number; submittedSpotIds: string[] };

/** Leaves out what is over and done with, since a list saved on the phone may be days old. */
export function toDuties(assignments: Assignment[], situation: Situation): Duty[] {
  const { now, clockInWindowMin, submittedSpotIds } = situation;

  return assignments
    .map((assignment) => {
      const isSubmitted = submittedSpotIds.includes(assignment.id);
      const action = isSubmitted ? null : nextDutyAction(assignment, clockInWindowMin, now);
      return { ...assignment, action };
    })
    .filter((duty) => now < duty.end || duty.action !== null);
}

/** A clock-in cannot be made later, so it goes before the report of the shift that is ending. */
export function findMostPressing(duties: Duty[], now: Instant): Duty | undefined {
  const distanceOf = (duty: Duty) => Math.abs(timeBetween(now, duty.start));
  const [nearestClockIn] = duties
    .filter((duty) => duty.action === 'clockIn')
    .sort((a, b) => distanceOf(a) - distanceOf(b));

  const isReported = (duty: Duty) => duty.clockedInAt !== null && duty.action === null;
  return nearestClockIn ?? duties.find((duty) => !isReported(duty));
}
