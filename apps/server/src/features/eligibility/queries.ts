import type { CertificationRecord, HeldSpot, Hours } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { boundsOf, IS_SHIFT_DURING } from '../spots/queries';

export type MemberRow = {
  id: string;
  displayName: string;
  active: boolean;
  canSignIn: boolean;
  qualifications: string[];
  certifications: CertificationRecord[];
  /** The department's, at the moment that this row was read. */
  setUpVersion: string;
};

// A column that is added here must also renew the set-up's version: see that trigger on `members`.
const membersWhere = (condition: string): string => `
  select
    id, display_name as "displayName", active, account_id is not null as "canSignIn", qualifications,
    to_json(array(
      select json_build_object(
        'qualification', qualification, 'source', source, 'expiresOn', expires_on, 'withdrawnOn', withdrawn_on
      )
      from certifications where member_id = members.id
    )) as certifications,
    (select set_up_version from departments) as "setUpVersion"
  from members where removed_at is null and ${condition}
  order by display_name, id
`;
const CHOSEN_MEMBERS = membersWhere('id = any($1)');
const ALL_MEMBERS = membersWhere('department_id = $1');

/** The given members, or the whole roster, by name. Never a removed one. */
export function listMemberRows(tx: Tx, memberIds?: string[]): Promise<MemberRow[]> {
  return memberIds
    ? tx.query(CHOSEN_MEMBERS, [memberIds])
    : tx.query(ALL_MEMBERS, [tx.department.id]);
}

export async function readSetUpVersion(tx: Tx): Promise<string> {
  const { setUpVersion } = await tx.db
    .selectFrom('departments')
    .select('setUpVersion')
    .where('id', '=', tx.department.id)
    .executeTakeFirstOrThrow();
  return setUpVersion;
}

/** Hours in which a member is not free. Only a held spot says more about them. */
type BusyRow =
  | (HeldSpot & { memberId: string; kind: 'held' })
  | (Hours & { memberId: string; kind: 'elsewhere' | 'markedOut' });

const busyHours = (of: { memberIds: string; spots: string; absences: string }): string => `
  select
    'held' as kind, assignee_id as "memberId", start, "end",
    id, shift_id as "shiftId", shift_name as "shiftName", is_home_shift as "isHomeShift"
  from scheduled_spots where ${of.spots} and "end" > $1 and start < $2
  union all
  select 'elsewhere', member_id, starts_at, ends_at, null, null, null, null
  from busy_elsewhere(${of.memberIds}, $1, $2)
  union all
  select 'markedOut', member_id, starts_at, ends_at, null, null, null, null
  from absences where ${of.absences} and ends_at > $1 and starts_at < $2
  order by "end"
`;
const BUSY_HOURS_OF_CHOSEN = busyHours({
  memberIds: '$3',
  spots: 'assignee_id = any($3)',
  absences: 'member_id = any($3)',
});
const BUSY_HOURS_OF_ALL = busyHours({
  memberIds: 'null',
  // A whole roster's spots are found sooner by their shifts than member by member.
  spots: `assignee_id is not null and ${IS_SHIFT_DURING}`,
  absences: 'true',
});

/** Of the given members or the whole roster, in the order that they end. */
export function listBusyRows(tx: Tx, hours: Hours, memberIds?: string[]): Promise<BusyRow[]> {
  return memberIds
    ? tx.query(BUSY_HOURS_OF_CHOSEN, [hours.start, hours.end, memberIds])
    : tx.query(BUSY_HOURS_OF_ALL, boundsOf(hours));
}
