import { addDays, daysBetween, noPatternChosen, notFound } from '@rigseat/domain';
import type { Pattern, PublishBody, Template } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { listPatterns } from '../patterns/queries';
import { listTemplates } from '../templates/queries';

/** Some days of one pattern: few enough that its crews, and the event loop, are held only briefly. */
export type Step = Omit<PublishBody, 'patternIds'> & { pattern: Pattern; template: Template };

const MOST_SPOTS_IN_A_STEP = 1000;

export async function splitIntoSteps(
  tx: Tx,
  { patternIds, ...body }: PublishBody,
): Promise<Step[]> {
  const patterns = (await listPatterns(tx)).filter(({ id }) => patternIds?.includes(id) ?? true);
  if (patterns.length < new Set(patternIds).size) throw new Refused(notFound('pattern'));
  if (patterns.length === 0) {
    throw new Refused(noPatternChosen());
  }

  // Station shifts come first, so that a Home Shift never keeps a crew member off one.
  const templates = await listTemplates(tx);
  return templates.flatMap((template) =>
    patterns
      .filter(({ templateId }) => templateId === template.id)
      .flatMap((pattern) => splitDays({ ...body, pattern, template })),
  );
}

function splitDays(whole: Step): Step[] {
  const days = daysBetween(whole.from, whole.to) + 1;
  const stepDays = Math.floor(MOST_SPOTS_IN_A_STEP / whole.template.spots.length);
  return Array.from({ length: Math.ceil(days / stepDays) }, (_, index) => ({
    ...whole,
    from: addDays(whole.from, index * stepDays),
    to: addDays(whole.from, Math.min((index + 1) * stepDays, days) - 1),
  }));
}
