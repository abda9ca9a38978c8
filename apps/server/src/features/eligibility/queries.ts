import { sql } from 'kysely';

import type { CertificationRecord, HeldSpot, Hours } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';

export type CandidateRow = {
  id: string;
  displayName: string;
  active: boolean;
  canSignIn: boolean;
  qualifications: string[];
  certifications: CertificationRecord[];
  heldSpots: HeldSpot[];
  busyElsewhere: Hours[];
  markedOut: Hours[];
};

/** The given members, or the whole roster, with what they hold during `hours`. Never a removed one. */
export async function listCandidateRows(
  tx: Tx,
  { start, end }: Hours,
  memberIds?: string[],
): Promise<CandidateRow[]> {
  const isChosen = memberIds ? sql`id = any(${memberIds})` : sql`true`;
  const { rows } = await sql<CandidateRow>`
    with chosen as (
      select id, display_name, active, account_id is not null as can_sign_in, qualifications
      from members where removed_at is null and ${isChosen}
    ), elsewhere as materialized (
      select * from busy_elsewhere(array(select id from chosen), ${start}, ${end})
    )
    select
      chosen.*,
      (
        select coalesce(json_agg(certification), '[]') from (
          select qualification, expires_on, source, withdrawn_on
          from certifications where member_id = chosen.id
        ) as certification
      ) as certifications,
      (
        select coalesce(json_agg(spot), '[]') from (
          select id, shift_id, shift_name, is_home_shift, as_instant(start) as start, as_instant("end") as "end"
          from scheduled_spots where assignee_id = chosen.id and "end" > ${start} and start < ${end}
          order by scheduled_spots."end"
        ) as spot
      ) as held_spots,
      (
        select coalesce(json_agg(hours), '[]') from (
          select as_instant(starts_at) as start, as_instant(ends_at) as "end"
          from elsewhere where member_id = chosen.id
        ) as hours
      ) as busy_elsewhere,
      (
        select coalesce(json_agg(hours), '[]') from (
          select as_instant(starts_at) as start, as_instant(ends_at) as "end"
          from absences where member_id = chosen.id and ends_at > ${start} and starts_at < ${end}
        ) as hours
      ) as marked_out
    from chosen
    order by display_name, id
  `.execute(tx.db);
  return rows;
}
