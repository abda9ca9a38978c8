import {
  describeSpot,
  helpNotNeeded,
  type HelpRequest,
  helpTooSoon,
  noRecipients,
  shiftEnded,
  spotFilled,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { startFanOut } from '../alerts/fanOut';
import { canBeAsked, loadCandidates } from '../eligibility/candidates';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { getSpot, lockPeopleThenSpots } from '../spots/queries';
import { helpFanOut } from './helpFanOut';
import { nextRequestAt } from './nextRequestAt';
import { insertRequest, listRequestsFor } from './queries';

export async function requestHelp(
  tx: Tx,
  caller: Caller,
  spotId: string,
  message: string,
): Promise<HelpRequest> {
  const { timezone } = tx.department;
  lockPeopleThenSpots(tx, [], [spotId]);
  const spot = await getSpot(tx, spotId);
  if (spot.end <= tx.now) throw new Refused(shiftEnded());
  if (spot.assigneeId !== null) throw new Refused(spotFilled());
  if (!spot.required) throw new Refused(helpNotNeeded());

  const [last] = await listRequestsFor(tx, spot);
  const nextAt = nextRequestAt(last, tx.now);
  if (last && nextAt) throw new Refused(helpTooSoon(last.officerName, nextAt, timezone));

  const roster = await loadCandidates(tx, spot);
  const recipientIds = roster.filter((each) => canBeAsked(tx, each, spot)).map(({ id }) => id);
  if (recipientIds.length === 0) throw new Refused(noRecipients());

  const request = { officerId: caller.memberId, message, recipientIds, sentAt: tx.now };
  const id = await insertRequest(tx, {
    ...request,
    seatId: spot.seatId,
    startsAt: spot.start,
    endsAt: spot.end,
  });
  const description = describeSpot(spot, timezone);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Requested help for ${description}`,
    reason: message,
  });

  await startFanOut(tx, helpFanOut, {
    title: `Help needed: ${spot.label}`,
    body: message ? `${description}\n${caller.displayName}: “${message}”` : description,
    shiftId: spot.shiftId,
    spotId,
    helpRequestId: id,
  });
  return { ...request, id, spotId };
}
