import { randomUUID } from 'node:crypto';

import type { Template, TemplateBody } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { checkNeeds } from '../shifts/checkNeeds';
import { describeSeats } from '../shifts/describeSeats';
import { lockTemplate, upsertTemplate } from './queries';

/** Without `templateId`, adds one. Shifts that are already published stay as they are. */
export async function saveTemplate(
  tx: Tx,
  caller: Caller,
  body: TemplateBody,
  templateId?: string,
): Promise<Template> {
  const before = templateId ? await lockTemplate(tx, templateId) : undefined;
  checkNeeds(tx, body.spots);

  // An id that is not this template's, or that comes twice, stands for a new spot.
  const unusedIds = new Set(before?.spots.map(({ id }) => id));
  const spots = body.spots.map(({ id, ...needs }) => ({
    ...needs,
    id: id && unusedIds.delete(id) ? id : randomUUID(),
  }));

  const template = { ...body, id: templateId ?? randomUUID(), spots };
  await upsertTemplate(tx, template);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `${before ? 'Changed' : 'Added'} the shift template ${template.name}: ${body.startTime}, ${describeSeats(tx, spots)}`,
  });
  return template;
}
