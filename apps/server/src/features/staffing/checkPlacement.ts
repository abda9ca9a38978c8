import {
  canBeOverridden,
  type Candidate,
  overrideNeedsReason,
  type WantedSpot,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { refusalFor } from '../eligibility/candidates';

export type Grounds = { override?: boolean; reason?: string };

/** Refuses unless an officer may put the member on the spot. Returns a note for the history of any limit overridden. */
export function checkPlacement(
  tx: Tx,
  candidate: Candidate,
  spot: WantedSpot,
  { override, reason }: Grounds,
): string {
  const refusal = refusalFor(tx, candidate, spot, 'other');
  if (!refusal) return '';

  if (!override || !canBeOverridden(refusal)) throw new Refused(refusal);
  if (!reason) throw new Refused(overrideNeedsReason());
  return ` past a limit (${refusal.message})`;
}
