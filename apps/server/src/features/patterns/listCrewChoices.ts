import { localDate } from '@rigseat/domain';
import type { CrewChoice } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { loadCandidates } from '../eligibility/candidates';

export async function listCrewChoices(tx: Tx): Promise<CrewChoice[]> {
  const today = localDate(tx.now, tx.department.timezone);
  const roster = await loadCandidates(tx, { start: tx.now, end: tx.now });
  return roster.map(({ id, displayName, active, credentials }) => ({
    id,
    displayName,
    active,
    qualifiesAs: [...credentials]
      .filter(([, { validThrough }]) => validThrough >= today)
      .map(([key]) => key),
  }));
}
