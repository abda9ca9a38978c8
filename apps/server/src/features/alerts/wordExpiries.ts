import {
  countOf,
  daysBetween,
  expiryOf,
  formatDate,
  localDate,
  qualificationName,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { listMemberRows, type MemberRow } from '../eligibility/queries';
import type { NewAlert } from './queries';

const WARNING_DAYS = [7, 30, 60];

/** A warning for each certification that is near its end. Its key changes at 60, 30 and 7 days. */
export async function wordExpiries(tx: Tx, memberIds?: string[]): Promise<NewAlert[]> {
  const members = await listMemberRows(tx, memberIds);
  return members.flatMap((member) => warningsFor(tx, member));
}

function warningsFor(tx: Tx, member: MemberRow): NewAlert[] {
  const today = localDate(tx.now, tx.department.timezone);
  return member.qualifications.flatMap((key) => {
    const expiresOn = expiryOf(key, member.certifications);
    if (!expiresOn || expiresOn < today) return [];

    const days = daysBetween(today, expiresOn);
    const stage = WARNING_DAYS.find((most) => days <= most);
    if (!stage) return [];

    const name = qualificationName(key, tx.department.qualifications);
    const when = days === 0 ? 'today' : `in ${countOf(days, 'day')}`;
    return {
      memberId: member.id,
      type: 'certification',
      title: `Your ${name} certification expires ${when}`,
      body: `Renew it to keep taking ${name} spots after ${formatDate(expiresOn, 'withYear')}.`,
      eventKey: `certification:${member.id}:${key}:${expiresOn}:${stage}`,
    };
  });
}
