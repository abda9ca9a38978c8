import type { Tx } from '../../db/transaction';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { lockTemplate } from '../templates/queries';
import { deletePattern, getPattern } from './queries';

/** The shifts that it published stay. */
export async function removePattern(tx: Tx, caller: Caller, patternId: string): Promise<void> {
  const pattern = await getPattern(tx, patternId);
  const template = await lockTemplate(tx, pattern.templateId);
  await deletePattern(tx, patternId);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Deleted a pattern for ${template.name} at ${pattern.station}`,
  });
}
