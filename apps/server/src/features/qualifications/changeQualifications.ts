import {
  countOf,
  keysCoveredBy,
  LIMITS,
  notFound,
  type Qualification,
  qualificationName,
} from '@rigseat/domain';
import {
  alreadyCovers,
  listFull,
  nameTaken,
  type QualificationBody,
  type QualificationChanges,
  stillInUse,
} from '@rigseat/domain/admin';

import { refuseDuplicate } from '../../db/refuseDuplicate';
import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { reviewRoster } from '../flags/reviewRoster';
import { describeChanges } from '../history/describeChanges';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { checkKeys } from './checkKeys';
import { namesOf } from './namesOf';
import { deleteQualification, insertQualification, listUses, updateQualification } from './queries';

const LABELS = { name: 'name', covers: 'covers', needsCertification: 'needs a certification' };

export async function addQualification(
  tx: Tx,
  caller: Caller,
  { name, covers = [], needsCertification = false }: QualificationBody,
): Promise<Qualification> {
  if (tx.department.qualifications.length >= LIMITS.qualifications) {
    throw new Refused(listFull(LIMITS.qualifications, 'qualifications'));
  }
  checkKeys(tx, 'covers', covers);

  const qualification = { key: freeKeyFor(tx, name), name, covers, needsCertification };
  await refuseDuplicate(insertQualification(tx, qualification), nameTaken('qualification'));
  recordHistory(tx, { actorId: caller.memberId, summary: `Added the qualification ${name}` });
  return qualification;
}

export async function editQualification(
  tx: Tx,
  caller: Caller,
  key: string,
  changes: QualificationChanges,
): Promise<Qualification> {
  const before = getQualification(tx, key);
  const after = { ...before, ...changes };
  checkKeys(tx, 'covers', after.covers);
  refuseCircle(tx, after);

  const description = describeChanges(
    LABELS,
    { ...before, covers: namesOf(tx, before.covers) },
    { ...after, covers: namesOf(tx, after.covers) },
  );
  if (!description) return before;

  await refuseDuplicate(updateQualification(tx, key, changes), nameTaken('qualification'));
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Changed the qualification ${before.name}: ${description}`,
  });
  await reviewRoster(tx);
  return after;
}

export async function removeQualification(tx: Tx, caller: Caller, key: string): Promise<void> {
  const { name } = getQualification(tx, key);
  const uses = (await listUses(tx, key)).map(({ count, noun }) => countOf(count, noun));
  if (uses.length > 0) throw new Refused(stillInUse(name, uses));

  await deleteQualification(tx, key);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Deleted the qualification ${name}`,
  });
}

function getQualification(tx: Tx, key: string): Qualification {
  const qualification = tx.department.qualifications.find((each) => each.key === key);
  if (!qualification) throw new Refused(notFound('qualification'));
  return qualification;
}

// If Medic covers EMT, then "EMT covers Medic" is a slip that would seat an EMT as the medic.
function refuseCircle(tx: Tx, { key, name, covers }: Qualification): void {
  const { qualifications } = tx.department;
  const above = covers.find((covered) => keysCoveredBy(covered, qualifications).has(key));
  if (above) {
    throw new Refused(alreadyCovers(qualificationName(above, qualifications), name));
  }
}

/** "Swift Water" becomes `swift-water`. A key never changes, so a renamed qualification may hold it. */
function freeKeyFor(tx: Tx, name: string): string {
  const taken = tx.department.qualifications.map(({ key }) => key);
  const words = name.toLowerCase().match(/[a-z\d]+/g) ?? ['qualification'];
  const stem = words.join('-').slice(0, 40);

  let key = stem;
  for (let number = 2; taken.includes(key); number += 1) key = `${stem}-${number}`;
  return key;
}
