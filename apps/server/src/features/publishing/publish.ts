import { formatDate, notFound } from '@rigseat/domain';
import { type Publication, type PublishBody, sumOutcomes } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { enqueueNextStep } from './publishNextStep';
import { findPublication, insertPublication, listStepResults } from './queries';
import { splitIntoSteps } from './step';

/** Jobs do the work, a step at a time. */
export async function startPublication(
  tx: Tx,
  caller: Caller,
  body: PublishBody,
): Promise<Publication> {
  const publicationId = await insertPublication(tx, body, await splitIntoSteps(tx, body));
  await enqueueNextStep(tx, publicationId);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Published the schedule from ${formatDate(body.from, 'withYear')} to ${formatDate(body.to, 'withYear')}`,
  });
  return getPublication(tx, publicationId);
}

/** Without an id, the latest. */
export async function readPublication(tx: Tx, publicationId?: string): Promise<Publication | null> {
  const publication = await findPublication(tx, publicationId);
  if (!publication) return null;
  if (publication.stepsDone < publication.steps) return { ...publication, outcome: null };

  const results = await listStepResults(tx, publication.id);
  return { ...publication, outcome: sumOutcomes(results.map(({ outcome }) => outcome)) };
}

export async function getPublication(tx: Tx, publicationId: string): Promise<Publication> {
  const publication = await readPublication(tx, publicationId);
  if (!publication) throw new Refused(notFound('publication'));
  return publication;
}
