import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import { notFound } from '@rigseat/domain';
import type { Crew, Pattern, Repeat } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';

// Removed stations and members keep their rows, so both are left out here, where every read passes.
function selectPatterns(tx: Tx) {
  const crews = sql<Crew[]>`(
    select coalesce(json_agg(crew), '[]') from (
      select name, offset_days, (
        select coalesce(json_agg(seat), '[]') from (
          select template_spot_id as spot_id, member_id
          from crew_seats join members on members.id = member_id
          where crew_id = crews.id and members.removed_at is null
        ) as seat
      ) as seats
      from crews where pattern_id = patterns.id order by crews.position
    ) as crew
  )`;
  return tx.db
    .selectFrom('patterns')
    .innerJoin('stations', 'stations.id', 'patterns.stationId')
    .select(['patterns.id', 'templateId', 'stationId', 'stations.name as station', 'anchorDate'])
    .select([sql<Repeat>`repeat`.as('repeat'), crews.as('crews')])
    .where('stations.removedAt', 'is', null);
}

/** Oldest first. */
export function listPatterns(tx: Tx): Promise<Pattern[]> {
  return selectPatterns(tx).orderBy('patterns.position').execute();
}

export function findPattern(tx: Tx, patternId: string): Promise<Pattern | undefined> {
  return selectPatterns(tx).where('patterns.id', '=', patternId).executeTakeFirst();
}

export async function getPattern(tx: Tx, patternId: string): Promise<Pattern> {
  const pattern = await findPattern(tx, patternId);
  if (!pattern) throw new Refused(notFound('pattern'));
  return pattern;
}

export async function upsertPattern(tx: Tx, pattern: Pattern): Promise<void> {
  const { id, templateId, stationId, anchorDate } = pattern;
  const row = { id, templateId, stationId, anchorDate, repeat: JSON.stringify(pattern.repeat) };
  await tx.db
    .insertInto('patterns')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();

  const crews = pattern.crews.map((crew, position) => ({ ...crew, position, id: randomUUID() }));
  const seats = crews.flatMap((crew) => crew.seats.map((seat) => ({ ...seat, crewId: crew.id })));
  await tx.db.deleteFrom('crews').where('patternId', '=', id).execute();
  await sql`
    insert into crews (pattern_id, id, position, name, offset_days)
    select ${id}::uuid, * from json_to_recordset(${JSON.stringify(crews)})
      as crew (id uuid, position integer, name text, "offsetDays" integer)
  `.execute(tx.db);
  await sql`
    insert into crew_seats (crew_id, template_spot_id, member_id)
    select * from json_to_recordset(${JSON.stringify(seats)})
      as seat ("crewId" uuid, "spotId" uuid, "memberId" uuid)
  `.execute(tx.db);
}

export async function deletePattern(tx: Tx, patternId: string): Promise<void> {
  await tx.db.deleteFrom('patterns').where('id', '=', patternId).execute();
}
