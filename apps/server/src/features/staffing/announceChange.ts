import type { Tx } from '../../db/transaction';
import { sendAlerts } from '../alerts/sendAlerts';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';

type OfficersChange = {
  memberId: string;
  spot: { id: string; shiftId: string };
  /** For the history: "Released June Park". */
  summary: string;
  /** For the member: "You were released from a shift". */
  title: string;
  details: string;
  reason?: string;
};

/** Keeps who did it and why, and tells the member unless they did it themselves. */
export function announceChange(tx: Tx, officer: Caller, change: OfficersChange): void {
  const { memberId, spot, summary, title, details, reason } = change;
  recordHistory(tx, { actorId: officer.memberId, summary: `${summary}: ${details}`, reason });
  if (memberId === officer.memberId) return;

  const body = `${details}. By ${officer.displayName}${reason ? `: “${reason}”` : '.'}`;
  sendAlerts(tx, [
    { memberId, type: 'scheduleChange', title, body, shiftId: spot.shiftId, spotId: spot.id },
  ]);
}
