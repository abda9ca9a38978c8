import { type MyCertifications, qualificationName } from '@rigseat/domain';
import { type CertificationsBody, type Member, suppliedByTracker } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { reviewAssignments } from '../flags/reviewAssignments';
import { recordHistory } from '../history/queries';
import { checkKeys } from '../qualifications/checkKeys';
import type { Caller } from '../sessions/authenticate';
import { lockPeopleThenSpots } from '../spots/queries';
import { replaceTypedCertifications } from './queries';
import { readMember } from './readMembers';

function certificationOf(
  member: Member,
  key: string,
): Member['certifications'][number] | undefined {
  return member.certifications.find(({ qualification }) => qualification === key);
}

export async function readMyCertifications(tx: Tx, caller: Caller): Promise<MyCertifications> {
  const member = await readMember(tx, caller.memberId);
  const held = tx.department.qualifications.filter(({ key }) =>
    member.qualifications.includes(key),
  );
  return {
    certifications: held.map(({ key, name, needsCertification }) => ({
      qualification: key,
      name,
      expiresOn: certificationOf(member, key)?.expiresOn ?? null,
      needsCertification,
    })),
  };
}

/** Replaces the dates that were typed or imported. The tracker's stay as they are. */
export async function setCertifications(
  tx: Tx,
  caller: Caller,
  memberId: string,
  { certifications }: CertificationsBody,
): Promise<CertificationsBody> {
  lockPeopleThenSpots(tx, [memberId], []);
  const before = await readMember(tx, memberId);
  for (const [index, { qualification, expiresOn }] of certifications.entries()) {
    checkKeys(tx, `certifications.${index}.qualification`, [qualification]);
    const current = certificationOf(before, qualification);
    if (current?.source === 'tracker' && current.expiresOn !== expiresOn) {
      const name = qualificationName(qualification, tx.department.qualifications);
      throw new Refused(suppliedByTracker(`certifications.${index}.expiresOn`, name));
    }
  }

  await replaceTypedCertifications(tx, memberId, certifications);
  const description = describeExpiries(tx, before, await readMember(tx, memberId));
  if (description) {
    recordHistory(tx, {
      actorId: caller.memberId,
      summary: `Changed ${before.displayName}: ${description}`,
    });
    await reviewAssignments(tx, [memberId]);
  }
  return { certifications };
}

function describeExpiries(tx: Tx, before: Member, after: Member): string {
  const changes = tx.department.qualifications.flatMap(({ key, name }) => {
    const from = certificationOf(before, key)?.expiresOn ?? 'none';
    const to = certificationOf(after, key)?.expiresOn ?? 'none';
    return from === to ? [] : [`${name} expiry from ${from} to ${to}`];
  });
  return changes.join('; ');
}
