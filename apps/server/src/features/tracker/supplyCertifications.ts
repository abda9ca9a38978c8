import { groupBy, localDate } from '@rigseat/domain';
import type { TrackerResult, TrackerRow } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { reviewAssignments } from '../flags/reviewAssignments';
import { recordHistories } from '../history/queries';
import { readMembers } from '../members/readMembers';
import { lockPeopleThenSpots } from '../spots/queries';
import { type Card, matchRows } from './matchRows';
import { listTracked, saveTracked, type Tracked } from './queries';

export async function supplyCertifications(tx: Tx, rows: TrackerRow[]): Promise<TrackerResult> {
  const { cards, unmatched } = matchRows(rows, await readMembers(tx), tx.department.qualifications);
  const onFile = groupBy(await listTracked(tx), ({ memberId }) => memberId);
  const news = cards.filter(
    (card) => !onFile.get(card.member.id)?.some((tracked) => saysTheSame(card, tracked)),
  );

  const memberIds = [...new Set(news.map(({ member }) => member.id))];
  const today = localDate(tx.now, tx.department.timezone);
  lockPeopleThenSpots(tx, memberIds, []);
  await saveTracked(
    tx,
    news.map(({ member, qualification, expiresOn, withdrawn }) => ({
      memberId: member.id,
      qualification: qualification.key,
      expiresOn,
      withdrawnOn: withdrawn ? today : null,
    })),
  );
  recordHistories(tx, null, news.map(describeCard));
  await reviewAssignments(tx, memberIds);
  return { changed: news.length, unchanged: cards.length - news.length, unmatched };
}

function saysTheSame(card: Card, tracked: Tracked): boolean {
  return (
    card.qualification.key === tracked.qualification &&
    card.expiresOn === tracked.expiresOn &&
    card.withdrawn === (tracked.withdrawnOn !== null)
  );
}

function describeCard({ member, qualification, expiresOn, withdrawn }: Card): string {
  const change = withdrawn ? 'is withdrawn' : `expires ${expiresOn}`;
  return `From the tracker: the ${qualification.name} certification of ${member.displayName} ${change}`;
}
