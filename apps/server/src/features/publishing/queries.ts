import { sql } from 'kysely';

import type { Publication, PublishBody, PublishOutcome } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import type { Placement } from './announcePlacements';
import type { Step } from './step';

export type SavedStep = Omit<Step, 'pattern' | 'template'> & {
  position: number;
  patternId: string;
};
export type StepResult = { outcome: PublishOutcome; placements: Placement[] };

export async function insertPublication(tx: Tx, body: PublishBody, steps: Step[]): Promise<string> {
  const { id } = await tx.db
    .insertInto('publications')
    .values({
      firstDay: body.from,
      lastDay: body.to,
      replaceCancelled: body.replaceCancelled ?? false,
      fillOpenSpots: body.fillOpenSpots ?? false,
      startedAt: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const rows = steps.map(({ pattern, from, to }, position) => ({
    position,
    id: pattern.id,
    from,
    to,
  }));
  await sql`
    insert into publication_steps (publication_id, position, pattern_id, first_day, last_day)
    select ${id}::uuid, * from json_to_recordset(${JSON.stringify(rows)})
      as step (position integer, id uuid, "from" date, "to" date)
  `.execute(tx.db);
  return id;
}

/** Without an id, the latest. */
export async function findPublication(
  tx: Tx,
  publicationId?: string,
): Promise<Omit<Publication, 'outcome'> | undefined> {
  const { rows } = await sql<Omit<Publication, 'outcome'>>`
    select id, first_day as "from", last_day as "to", started_at, progress.*
    from publications, lateral (
      select count(*) as steps, count(outcome) as steps_done
      from publication_steps where publication_id = publications.id
    ) as progress
    where ${publicationId ? sql`id = ${publicationId}` : sql`true`}
    order by position desc limit 1
  `.execute(tx.db);
  return rows[0];
}

/** Waits for any other step of the publication that is under way. */
export async function lockNextStep(tx: Tx, publicationId: string): Promise<SavedStep | undefined> {
  await sql`select from publications where id = ${publicationId} for no key update`.execute(tx.db);
  return tx.db
    .selectFrom('publicationSteps as step')
    .innerJoin('publications', 'publications.id', 'publicationId')
    .select(['step.position', 'patternId', 'step.firstDay as from', 'step.lastDay as to'])
    .select(['replaceCancelled', 'fillOpenSpots'])
    .where('publicationId', '=', publicationId)
    .where('outcome', 'is', null)
    .orderBy('step.position')
    .limit(1)
    .executeTakeFirst();
}

export async function finishStep(
  tx: Tx,
  publicationId: string,
  position: number,
  { outcome, placements }: StepResult,
): Promise<void> {
  await tx.db
    .updateTable('publicationSteps')
    .set({ outcome: JSON.stringify(outcome), placements: JSON.stringify(placements) })
    .where('publicationId', '=', publicationId)
    .where('position', '=', position)
    .execute();
}

/** For a publication whose steps are all done. */
export async function listStepResults(tx: Tx, publicationId: string): Promise<StepResult[]> {
  const { rows } = await sql<StepResult>`
    select outcome, placements from publication_steps
    where publication_id = ${publicationId} order by position
  `.execute(tx.db);
  return rows;
}
