import { sql } from 'kysely';

import { notFound } from '@rigseat/domain';
import type { Template } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';

function selectTemplates(tx: Tx) {
  const spots = sql<Template['spots']>`(
    select json_agg(spot) from (
      select id, label, required_quals, required
      from template_spots where template_id = shift_templates.id order by position
    ) as spot
  )`;
  return tx.db
    .selectFrom('shiftTemplates')
    .select(['id', 'name', 'startTime', 'lengthMinutes', 'isHomeShift', spots.as('spots')]);
}

export function listTemplates(tx: Tx): Promise<Template[]> {
  return selectTemplates(tx)
    .orderBy(sql`is_home_shift, start_time, name, id`)
    .execute();
}

export function findTemplate(tx: Tx, templateId: string): Promise<Template | undefined> {
  return selectTemplates(tx).where('id', '=', templateId).executeTakeFirst();
}

/** Holds the template and its spots as they are until the transaction ends. */
export async function lockTemplate(tx: Tx, templateId: string): Promise<Template> {
  await sql`select from shift_templates where id = ${templateId} for no key update`.execute(tx.db);
  const template = await findTemplate(tx, templateId);
  if (!template) throw new Refused(notFound('template'));
  return template;
}

/** A spot that keeps its id keeps its place in every crew. */
export async function upsertTemplate(tx: Tx, { spots, ...template }: Template): Promise<void> {
  await tx.db
    .insertInto('shiftTemplates')
    .values(template)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(template))
    .execute();
  await sql`
    delete from template_spots
    where template_id = ${template.id} and id <> all(${spots.map(({ id }) => id)})
  `.execute(tx.db);

  const rows = spots.map((spot, position) => ({ ...spot, position, templateId: template.id }));
  await sql`
    insert into template_spots (id, template_id, position, label, required_quals, required)
    select * from json_to_recordset(${JSON.stringify(rows)}) as spot (
      id uuid, "templateId" uuid, position integer, label text, "requiredQuals" text[], required boolean
    )
    on conflict (id) do update
    set position = excluded.position, label = excluded.label,
      required_quals = excluded.required_quals, required = excluded.required
  `.execute(tx.db);
}

export async function deleteTemplate(tx: Tx, templateId: string): Promise<void> {
  await tx.db.deleteFrom('shiftTemplates').where('id', '=', templateId).execute();
}
