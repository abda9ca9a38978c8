import { randomUUID } from 'node:crypto';

import { notFound } from '@rigseat/domain';
import { findRotationRefusal, type Pattern, type PatternBody } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { recordHistory } from '../history/queries';
import { listRosterIds } from '../members/queries';
import type { Caller } from '../sessions/authenticate';
import { listStations } from '../stations/queries';
import { lockTemplate } from '../templates/queries';
import { getPattern, upsertPattern } from './queries';

/** Without `patternId`, adds one. Eligibility depends on the day, so it is asked when publishing. */
export async function savePattern(
  tx: Tx,
  caller: Caller,
  body: PatternBody,
  patternId?: string,
): Promise<Pattern> {
  const before = patternId ? await getPattern(tx, patternId) : undefined;
  const refusal = findRotationRefusal(body);
  if (refusal) throw new Refused(refusal);

  const template = await lockTemplate(tx, body.templateId);
  const station = (await listStations(tx)).find(({ id }) => id === body.stationId);
  if (!station) throw new Refused(notFound('station'));

  const spotIds = new Set(template.spots.map(({ id }) => id));
  const rosterIds = new Set(await listRosterIds(tx));
  for (const { spotId, memberId } of body.crews.flatMap(({ seats }) => seats)) {
    if (!spotIds.has(spotId)) throw new Refused(notFound('spot'));
    if (!rosterIds.has(memberId)) throw new Refused(notFound('member'));
  }

  const pattern = { ...body, id: patternId ?? randomUUID(), station: station.name };
  await upsertPattern(tx, pattern);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `${before ? 'Changed' : 'Added'} a pattern for ${template.name} at ${station.name}`,
  });
  return pattern;
}
