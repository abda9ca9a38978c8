import { type HelpPreview, leaving, overlaps } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { canBeAsked, loadCandidates, type RosterCandidate } from '../eligibility/candidates';
import { getSpot, type SpotRow } from '../spots/queries';
import { loadAwayCheck } from '../timeAway/loadAwayCheck';
import { nextRequestAt } from './nextRequestAt';
import { listContacts, listRequestsFor, type RequestRow } from './queries';

export async function previewHelp(tx: Tx, spotId: string): Promise<HelpPreview> {
  const spot = await getSpot(tx, spotId);
  const roster = await loadCandidates(tx, spot);
  const requests = await listRequestsFor(tx, spot);
  const [last] = requests;
  return {
    recipients: await listCallList(tx, spot, roster, requests),
    onHomeShift: await listOnHomeShift(tx, spot, roster),
    lastRequest: last ? { sentAt: last.sentAt, officerName: last.officerName } : null,
    nextRequestAt: nextRequestAt(last, tx.now),
  };
}

async function listCallList(
  tx: Tx,
  spot: SpotRow,
  roster: RosterCandidate[],
  requests: RequestRow[],
): Promise<HelpPreview['recipients']> {
  const recipients = roster.filter((candidate) => canBeAsked(tx, candidate, spot));
  const contacts = await listContacts(
    tx,
    recipients.map(({ id }) => id),
  );
  const isAway = await loadAwayCheck(tx, recipients);
  const cantIds = new Set(requests.flatMap((request) => (request.filledAt ? [] : request.cantIds)));
  return contacts
    .map((contact) => ({
      isAway: isAway(contact.id, spot),
      saidCant: cantIds.has(contact.id),
      ...contact,
    }))
    .sort((a, b) => Number(a.isAway) - Number(b.isAway));
}

/** Those whom nothing but a Home Shift keeps from the spot. */
async function listOnHomeShift(
  tx: Tx,
  spot: SpotRow,
  roster: RosterCandidate[],
): Promise<HelpPreview['onHomeShift']> {
  const homeSpotIds = new Map<string, string>();
  for (const candidate of roster) {
    const home = candidate.heldSpots.find(
      (held) => held.isHomeShift && tx.now < held.end && overlaps(held, spot),
    );
    if (home && canBeAsked(tx, { ...candidate, ...leaving(candidate, home.id) }, spot)) {
      homeSpotIds.set(candidate.id, home.id);
    }
  }
  const contacts = await listContacts(tx, [...homeSpotIds.keys()]);
  return contacts.flatMap(({ id, displayName, phone }) => {
    const spotId = homeSpotIds.get(id);
    return spotId ? { id, displayName, phone, spotId } : [];
  });
}
