import {
  expiryOf,
  formatDate,
  groupBy,
  keysCoveredBy,
  localDate,
  qualificationName,
  staysCertified,
} from '@rigseat/domain';
import type { CertificationsRow, CertificationsTotals, ReportFilter } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { loadCandidates, type RosterCandidate } from '../eligibility/candidates';
import { listQualifiedSpots, type QualifiedSpot } from './certificationQueries';
import { type Listing, mapBatches, rowsFrom } from './listing';

type Card = {
  holder: RosterCandidate;
  key: string;
  name: string;
  expiresOn: string;
  hasExpired: boolean;
};

/** Those that expire in these days. Days that include today bring in those that already have. */
export async function listCertifications(
  tx: Tx,
  { from, to, search = '' }: ReportFilter,
): Promise<Listing<CertificationsRow, CertificationsTotals>> {
  const today = localDate(tx.now, tx.department.timezone);
  const includes = (date: string): boolean => from <= date && date <= to;

  const roster = await loadCandidates(tx, { start: tx.now, end: tx.now });
  const cards = roster
    .flatMap((holder) => cardsOf(tx, holder, today))
    .filter(({ expiresOn, hasExpired }) => includes(expiresOn) || (hasExpired && includes(today)))
    .filter(({ holder, name }) =>
      `${holder.displayName} ${name}`.toLowerCase().includes(search.toLowerCase()),
    )
    .sort((a, b) => a.expiresOn.localeCompare(b.expiresOn));

  const expired = cards.filter(({ hasExpired }) => hasExpired).length;
  const members = new Set(cards.map(({ holder }) => holder.id)).size;
  return {
    totals: { expiring: cards.length - expired, expired, members },
    rowCount: cards.length,
    rows: mapBatches(rowsFrom(cards), (batch) => presentCards(tx, batch)),
  };
}

function cardsOf(tx: Tx, holder: RosterCandidate, today: string): Card[] {
  return holder.qualifications.flatMap((key) => {
    const expiresOn = expiryOf(key, holder.certifications);
    const name = qualificationName(key, tx.department.qualifications);
    return expiresOn ? [{ holder, key, name, expiresOn, hasExpired: expiresOn < today }] : [];
  });
}

async function presentCards(tx: Tx, cards: Card[]): Promise<CertificationsRow[]> {
  const holderIds = cards.map(({ holder }) => holder.id);
  const held = groupBy(await listQualifiedSpots(tx, holderIds), ({ assigneeId }) => assigneeId);
  return cards.map((card) => {
    const atRisk = keepAtRisk(tx, card, held.get(card.holder.id) ?? []);
    return {
      member: card.holder.displayName,
      qualification: card.name,
      expiresOn: card.expiresOn,
      hasExpired: card.hasExpired,
      shiftsAtRisk: atRisk.length,
      shifts: describeSpots(atRisk, tx.department.timezone),
    };
  });
}

/** The spots with a need that this card answers, and that no card of the holder's lasts for. */
function keepAtRisk(
  { department: rules, now }: Tx,
  card: Card,
  spots: QualifiedSpot[],
): QualifiedSpot[] {
  const covered = keysCoveredBy(card.key, rules.qualifications);
  return spots.filter((held) => {
    const spot = { ...held, requiredQuals: held.requiredQuals.filter((key) => covered.has(key)) };
    return staysCertified({ candidate: card.holder, spot, rules, now, reader: 'other' }) !== null;
  });
}

/** "Day · Medic · Station 1: Jun 12, 2027; Jun 15, 2027" */
function describeSpots(spots: QualifiedSpot[], zone: string): string {
  const dateOf = ({ start }: QualifiedSpot): string =>
    formatDate(localDate(start, zone), 'withYear');
  const byPlace = groupBy(spots, (spot) => `${spot.shiftName} · ${spot.label} · ${spot.station}`);
  return [...byPlace]
    .map(([place, alike]) => `${place}: ${alike.map(dateOf).join('; ')}`)
    .join('\n');
}
