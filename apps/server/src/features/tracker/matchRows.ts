import { groupBy, type Qualification } from '@rigseat/domain';
import type { Member, TrackerResult, TrackerRow } from '@rigseat/domain/admin';

export type Card = {
  member: Member;
  qualification: Qualification;
  expiresOn: string;
  withdrawn: boolean;
};

/** One card for each member and qualification that the rows name, and the rows that name none. */
export function matchRows(
  rows: TrackerRow[],
  roster: Member[],
  qualifications: Qualification[],
): { cards: Card[]; unmatched: TrackerResult['unmatched'] } {
  const members = new Map(roster.map((member) => [member.email, member]));
  const matched: Card[] = [];
  const unmatched: TrackerResult['unmatched'] = [];

  for (const [index, { expiresOn, withdrawn, ...names }] of rows.entries()) {
    const member = members.get(names.email);
    const qualification = findQualification(names.qualification, qualifications);
    if (!member) unmatched.push({ index, ...names, reason: 'unknown_member' });
    else if (!qualification) unmatched.push({ index, ...names, reason: 'unknown_qualification' });
    else matched.push({ member, qualification, expiresOn, withdrawn });
  }

  const groups = groupBy(matched, (card) => `${card.member.id} ${card.qualification.key}`);
  return { cards: [...groups.values()].map(cardThatCounts), unmatched };
}

// After a renaming, one qualification's name can spell another's key. Only the exact key comes first.
function findQualification(
  text: string,
  qualifications: Qualification[],
): Qualification | undefined {
  return (
    qualifications.find(({ key }) => key === text) ??
    qualifications.find(({ name }) => name.toLowerCase() === text.toLowerCase()) ??
    qualifications.find(({ key }) => key === text.toLowerCase())
  );
}

/** The latest that no row withdraws. If every one is withdrawn, the latest of those. */
function cardThatCounts(cards: Card[]): Card {
  const withdrawn = cards.filter((card) => card.withdrawn);
  const withdrawnDates = new Set(withdrawn.map((card) => card.expiresOn));
  const standing = cards.filter((card) => !withdrawnDates.has(card.expiresOn));
  return (standing.length > 0 ? standing : withdrawn).reduce((latest, card) =>
    card.expiresOn > latest.expiresOn ? card : latest,
  );
}
