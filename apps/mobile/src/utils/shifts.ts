import type { Department, Shift, Spot } from '@rigseat/domain';

export function isOnShift(shift: Shift, memberId: string): boolean {
  return shift.spots.some((spot) => spot.assigneeId === memberId);
}

export function openSpotsOf(shift: Shift): Spot[] {
  return shift.spots.filter((spot) => spot.assigneeId === null);
}

/** "Firefighter + EMT", by the department's own names. */
export function describeNeeds(spot: Spot, { qualifications }: Department): string {
  const nameOf = (key: string) => qualifications.find((each) => each.key === key)?.name ?? key;
  return spot.requiredQuals.map(nameOf).join(' + ');
}
