import type { Shift, Spot } from '@rigseat/domain';

export function isOnShift(shift: Shift, memberId: string): boolean {
  return shift.spots.some((spot) => spot.assigneeId === memberId);
}

export function openSpotsOf(shift: Shift): Spot[] {
  return shift.spots.filter((spot) => spot.assigneeId === null);
}
