import { sql } from 'kysely';

import { type CertificationRecord, groupBy, type HeldSpot, type Hours } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { isShiftDuring } from '../spots/queries';

type MemberRow = {
  id: string;
  displayName: string;
  active: boolean;
  canSignIn: boolean;
  qualifications: string[];
};

export type CandidateRow = MemberRow & {
  certifications: CertificationRecord[];
  heldSpots: HeldSpot[];
  busyElsewhere: Hours[];
  markedOut: Hours[];
};

type Owned<Row> = Row & { memberId: string };

type Lists = {
  members: MemberRow[];
  certifications: Owned<CertificationRecord>[];
  heldSpots: Owned<HeldSpot>[];
  busyElsewhere: Owned<Hours>[];
  markedOut: Owned<Hours>[];
};

// One pass over each table, in one statement. A subquery per member is far slower for a whole roster.
// It names its own columns, to spare CamelCasePlugin a copy of thousands of rows.
async function readLists(tx: Tx, hours: Hours, memberIds?: string[]): Promise<Lists | undefined> {
  const { start, end } = hours;
  const isChosen = (column: string) =>
    memberIds ? sql`${sql.ref(column)} = any(${memberIds})` : sql`true`;
  const isHeldByChosen = memberIds
    ? isChosen('assignee_id')
    : sql`assignee_id is not null and ${isShiftDuring(hours)}`;

  const { rows } = await sql<Lists>`
    with chosen as (
      select id, display_name as "displayName", active, account_id is not null as "canSignIn", qualifications
      from members where removed_at is null and ${isChosen('id')}
      order by display_name, id
    ), certification as (
      select member_id as "memberId", qualification, source, expires_on as "expiresOn", withdrawn_on as "withdrawnOn"
      from certifications where ${isChosen('member_id')}
    ), held as (
      select
        assignee_id as "memberId", id, shift_id as "shiftId", shift_name as "shiftName",
        is_home_shift as "isHomeShift", as_instant(start) as start, as_instant("end") as "end"
      from scheduled_spots where ${isHeldByChosen} and "end" > ${start} and start < ${end}
      order by scheduled_spots."end"
    ), elsewhere as (
      select member_id as "memberId", as_instant(starts_at) as start, as_instant(ends_at) as "end"
      from busy_elsewhere(array(select id from chosen), ${start}, ${end})
    ), absence as (
      select member_id as "memberId", as_instant(starts_at) as start, as_instant(ends_at) as "end"
      from absences where ${isChosen('member_id')} and ends_at > ${start} and starts_at < ${end}
    )
    select
      (select coalesce(json_agg(chosen), '[]') from chosen) as members,
      (select coalesce(json_agg(certification), '[]') from certification) as certifications,
      (select coalesce(json_agg(held), '[]') from held) as "heldSpots",
      (select coalesce(json_agg(elsewhere), '[]') from elsewhere) as "busyElsewhere",
      (select coalesce(json_agg(absence), '[]') from absence) as "markedOut"
  `.execute(tx.db.withoutPlugins());
  return rows[0];
}

function byMember<Row>(rows: Owned<Row>[]): Map<string, Row[]> {
  return groupBy(rows, ({ memberId }) => memberId);
}

/** The given members, or the whole roster, with what they hold during `hours`. Never a removed one. */
export async function listCandidateRows(
  tx: Tx,
  hours: Hours,
  memberIds?: string[],
): Promise<CandidateRow[]> {
  const lists = await readLists(tx, hours, memberIds);
  if (!lists) return [];

  const certifications = byMember(lists.certifications);
  const heldSpots = byMember(lists.heldSpots);
  const busyElsewhere = byMember(lists.busyElsewhere);
  const markedOut = byMember(lists.markedOut);
  return lists.members.map(({ id, displayName, active, canSignIn, qualifications }) => ({
    id,
    displayName,
    active,
    canSignIn,
    qualifications,
    certifications: certifications.get(id) ?? [],
    heldSpots: heldSpots.get(id) ?? [],
    busyElsewhere: busyElsewhere.get(id) ?? [],
    markedOut: markedOut.get(id) ?? [],
  }));
}
