import { spanOf, vacated } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { canBeAsked, loadCandidates } from '../eligibility/candidates';
import type { Delivery } from './deliveryQueries';
import { listOpenSpotsAmong } from './openSpotQueries';
import { wordExpiries } from './wordExpiries';

const MANY_MEMBERS = 200;

type Channel = 'Push' | 'Email';

/** Keeps the alerts that their members want by this channel, and that are still true. */
export async function keepDeliverable(
  tx: Tx,
  alerts: Delivery[],
  channel: Channel,
): Promise<Delivery[]> {
  const wanted = alerts.filter((alert) => isSwitchedOn(alert, channel));
  const stale = new Set([
    ...wanted.filter((alert) => alert.type === 'reminder' && !alert.isStillAhead),
    ...(await findNothingToTake(tx, wanted)),
    ...(await findRenewed(tx, wanted)),
  ]);
  return wanted.filter((alert) => !stale.has(alert));
}

function isSwitchedOn(alert: Delivery, channel: Channel): boolean {
  const { type } = alert;
  return type === 'reminder' || type === 'openSpot' ? alert[`${type}${channel}`] : true;
}

async function findNothingToTake(tx: Tx, alerts: Delivery[]): Promise<Delivery[]> {
  const asks = alerts.filter(({ type }) => type === 'openSpot' || type === 'helpRequest');
  if (asks.length === 0) return [];
  const spots = await listOpenSpotsAmong(tx, [...new Set(asks.flatMap((ask) => ask.askedSpotIds))]);
  if (!spots[0]) return asks;

  // The whole roster's rows are saved, so for many members they are the quicker read.
  const memberIds = asks.length < MANY_MEMBERS ? asks.map(({ memberId }) => memberId) : undefined;
  const candidates = await loadCandidates(tx, spots.reduce(spanOf, spots[0]), memberIds);
  const members = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  return asks.filter(({ memberId, askedSpotIds }) => {
    const member = members.get(memberId);
    const asked = spots.filter(({ id }) => askedSpotIds.includes(id));
    return !member || !asked.some((spot) => canBeAsked(tx, member, vacated(spot)));
  });
}

async function findRenewed(tx: Tx, alerts: Delivery[]): Promise<Delivery[]> {
  const warnings = alerts.filter(({ type }) => type === 'certification');
  if (warnings.length === 0) return [];

  const memberIds = warnings.map(({ memberId }) => memberId);
  const dueKeys = new Set((await wordExpiries(tx, memberIds)).map(({ eventKey }) => eventKey));
  return warnings.filter(({ eventKey }) => eventKey && !dueKeys.has(eventKey));
}
