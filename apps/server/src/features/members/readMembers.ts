import { expiryOf, notFound } from '@rigseat/domain';
import type { Member } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { listMemberRows, type MemberRow } from './queries';

export async function readMembers(tx: Tx): Promise<Member[]> {
  const rows = await listMemberRows(tx);
  return rows.map((row) => presentMember(tx, row));
}

export async function readMember(tx: Tx, memberId: string): Promise<Member> {
  const [row] = await listMemberRows(tx, memberId);
  if (!row) throw new Refused(notFound('member'));
  return presentMember(tx, row);
}

function presentMember(tx: Tx, { onFile, ...member }: MemberRow): Member {
  const certifications: Member['certifications'] = [];
  for (const { key } of tx.department.qualifications) {
    const expiresOn = expiryOf(key, onFile);
    if (!expiresOn) continue;
    const isTracked = onFile.some(
      (each) => each.qualification === key && each.source === 'tracker',
    );
    certifications.push({
      qualification: key,
      expiresOn,
      source: isTracked ? 'tracker' : 'manual',
    });
  }
  return { ...member, certifications };
}
