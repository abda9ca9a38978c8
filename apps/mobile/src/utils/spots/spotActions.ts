import type { CurrentMember } from '@/context/DepartmentContext';
import type { TradeIntent } from '@/utils/trades/intent';
import {
  clockInWindow,
  type Department,
  type Instant,
  MINUTE,
  releaseDeadline,
  type Spot,
  type SpotSummary,
  timeBetween,
} from '@rigseat/domain';

import { type FilledSpot, isFilled, type ShiftSpot } from './shiftSpots';

type OnOpenSpot = 'takePart' | 'assign' | 'cover';
type OnOwnSpot = 'undo' | 'withdraw' | 'givePart' | 'offerToOne' | 'swap';
type OnAssignee = 'markOut' | 'move' | 'release' | 'correct';

/** A line of a spot's menu. */
export type SpotAction =
  { name: OnOpenSpot; spot: SpotSummary } | { name: OnOwnSpot | OnAssignee; spot: FilledSpot };

/** Shift detail shows one of these at a time. Each holds the spot as it was seen when it opened. */
export type SpotSheet =
  | SpotAction
  | { name: 'menu'; spot: ShiftSpot }
  | { name: 'giveAway'; spot: FilledSpot }
  | { name: 'help'; spot: SpotSummary }
  | ({ name: 'trade' } & TradeIntent);

export type OpenSheet = (sheet: SpotSheet) => void;

type Viewer = { member: CurrentMember; department: Department; now: Instant };

// No choice of hours lifts these.
const FINAL_REFUSALS = [
  'shift_ended',
  'member_inactive',
  'missing_qualification',
  'certification_missing',
];

export function canGiveAway(spot: Spot, now: Instant): boolean {
  return now < spot.start && !spot.clockedInAt && !spot.offer;
}

/** How the assignee may still leave their spot without a trade, if they may. */
export function findWayOut(
  spot: Spot,
  { withdrawCutoffHours }: Department,
  now: Instant,
): 'undo' | 'withdraw' | null {
  if (!spot.releaseUntil || spot.releaseUntil <= now) return null;
  const cutoff = releaseDeadline(
    { ...spot, signedUpAt: null, clockedInAt: null },
    withdrawCutoffHours,
  );
  return spot.releaseUntil === cutoff ? 'withdraw' : 'undo';
}

function canBeSplit(spot: Spot, { allowsPartShifts, minPartMinutes }: Department): boolean {
  return allowsPartShifts && timeBetween(spot.start, spot.end) >= 2 * minPartMinutes * MINUTE;
}

function onOpenSpot(spot: Spot, { member, department, now }: Viewer): OnOpenSpot[] {
  if (spot.end <= now) return [];
  const isRuledOut = spot.refusal !== null && FINAL_REFUSALS.includes(spot.refusal.code);

  const names: OnOpenSpot[] = [];
  if (member.isOfficer && spot.required) names.push('cover');
  if (member.isOfficer) names.push('assign');
  if (canBeSplit(spot, department) && !isRuledOut) names.push('takePart');
  return names;
}

function onOwnSpot(spot: Spot, { member, department, now }: Viewer): OnOwnSpot[] {
  if (spot.assigneeId !== member.memberId) return [];
  const wayOut = findWayOut(spot, department, now);

  const names: OnOwnSpot[] = wayOut ? [wayOut] : [];
  if (!canGiveAway(spot, now)) return names;
  if (canBeSplit(spot, department)) names.push('givePart');
  return [...names, 'offerToOne', 'swap'];
}

function onAssignee(spot: Spot, { member, department, now }: Viewer): OnAssignee[] {
  if (!member.isOfficer) return [];

  // Release is not last, where a double tap would land on its own confirmation.
  const names: OnAssignee[] = now < spot.end ? ['markOut', 'release', 'move'] : [];
  if (clockInWindow(spot, department.clockInWindowMin).start <= now) names.push('correct');
  return names;
}

/** The rarer things that the viewer may try on a spot. The server has the last word on each. */
export function listSpotActions(spot: ShiftSpot, viewer: Viewer): SpotAction[] {
  if (!isFilled(spot)) return onOpenSpot(spot, viewer).map((name) => ({ name, spot }));
  return [...onOwnSpot(spot, viewer), ...onAssignee(spot, viewer)].map((name) => ({ name, spot }));
}
