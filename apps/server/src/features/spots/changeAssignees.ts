import type { Tx } from '../../db/transaction';
import { announceFilled } from '../help/announceFilled';
import { announceWithdrawn } from '../help/announceWithdrawn';
import { lapseTradesOn } from '../trades/lapseTrades';
import { type SpotRow, updateAssignees } from './queries';

export type AssigneeChange = {
  spot: Pick<SpotRow, 'id' | 'assigneeId' | 'hasNoHelpRequest'>;
  /** Null empties the spot. */
  memberId: string | null;
  isOwnSignUp?: boolean;
};

/**
 * The one way that a spot changes hands outside a trade. The caller has locked the people and the
 * spots, has checked eligibility, and tells those who come and go.
 */
export async function changeAssignees(tx: Tx, changes: AssigneeChange[]): Promise<void> {
  const vacatedSpots = changes.map(({ spot }) => spot).filter((spot) => spot.assigneeId !== null);
  await lapseTradesOn(tx, vacatedSpots, 'The schedule changed');

  const emptiedIds = changes.filter(({ memberId }) => !memberId).map(({ spot }) => spot.id);
  await announceWithdrawn(tx, emptiedIds);

  updateAssignees(
    tx,
    changes.map(({ spot, memberId, isOwnSignUp }) => ({
      spotId: spot.id,
      memberId,
      signedUpAt: isOwnSignUp ? tx.now : null,
    })),
  );

  const filled = changes.filter(({ spot, memberId }) => spot.assigneeId === null && memberId);
  const maybeAskedFor = filled.map(({ spot }) => spot).filter((spot) => !spot.hasNoHelpRequest);
  await announceFilled(
    tx,
    maybeAskedFor.map(({ id }) => id),
  );
}
