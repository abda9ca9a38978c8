import { z } from 'zod';

import { idSchema } from '@rigseat/domain';
import { sumOutcomes } from '@rigseat/domain/admin';

import { refreshStatistics } from '../../db/planning';
import { inDepartment, type Tx } from '../../db/transaction';
import { enqueueJobs } from '../../jobs/queries';
import type { Services } from '../../services';
import { findPattern } from '../patterns/queries';
import { changeAssignees } from '../spots/changeAssignees';
import { listSpotsOfShifts, lockPeopleThenSpots } from '../spots/queries';
import { lockStation } from '../stations/queries';
import { findTemplate } from '../templates/queries';
import { announcePlacements, sumByMember } from './announcePlacements';
import { planStep } from './planStep';
import {
  finishStep,
  listStepResults,
  lockNextStep,
  type SavedStep,
  type StepResult,
} from './queries';
import { crewMemberIds } from './seating';
import { insertPublishedShifts, listShiftsToFill } from './shiftQueries';

const payloadSchema = z.object({ departmentId: idSchema, publicationId: idSchema });

export async function enqueueNextStep(tx: Tx, publicationId: string): Promise<void> {
  await enqueueJobs(tx.db, 'publishNextStep', [{ departmentId: tx.department.id, publicationId }]);
}

/** A job. Each step commits with the job for the next, so a publication carries on after a restart. */
export async function publishNextStep(services: Services, payload: unknown): Promise<void> {
  const { departmentId, publicationId } = payloadSchema.parse(payload);

  await inDepartment(services, { departmentId }, async (tx) => {
    const step = await lockNextStep(tx, publicationId);
    if (!step) return;
    await finishStep(tx, publicationId, step.position, await publishStep(tx, step));

    if (await lockNextStep(tx, publicationId)) {
      await enqueueNextStep(tx, publicationId);
    } else {
      const results = await listStepResults(tx, publicationId);
      announcePlacements(
        tx,
        results.flatMap(({ placements }) => placements),
      );
    }
  });
  await refreshStatistics(services.db);
}

async function publishStep(tx: Tx, saved: SavedStep): Promise<StepResult> {
  const pattern = await findPattern(tx, saved.patternId);
  const template = pattern && (await findTemplate(tx, pattern.templateId));
  const isStillWanted = pattern && template && (await lockStation(tx, pattern.stationId));
  if (!isStillWanted) return { outcome: sumOutcomes([]), placements: [] };

  const step = { ...saved, pattern, template };
  const oldSpots = await listSpotsOfShifts(tx, [...(await listShiftsToFill(tx, step)).keys()]);
  lockPeopleThenSpots(
    tx,
    crewMemberIds(step),
    oldSpots.map(({ id }) => id),
  );

  const { newShifts, filledOldSpots, seated, outcome } = await planStep(tx, step);
  await insertPublishedShifts(tx, newShifts);
  await changeAssignees(tx, filledOldSpots);

  const placements = seated.map(({ memberId, shift: { shiftId, start } }) => ({
    memberId,
    count: 1,
    shiftId,
    start,
  }));
  return { outcome, placements: sumByMember(placements) };
}
