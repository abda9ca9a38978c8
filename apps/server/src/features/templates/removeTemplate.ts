import type { Tx } from '../../db/transaction';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { deleteTemplate, lockTemplate } from './queries';

/** Its patterns go with it. The shifts that they published stay. */
export async function removeTemplate(tx: Tx, caller: Caller, templateId: string): Promise<void> {
  const template = await lockTemplate(tx, templateId);
  await deleteTemplate(tx, templateId);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Deleted the shift template ${template.name}`,
  });
}
