import type { SpotNeeds } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { checkKeys } from '../qualifications/checkKeys';

export function checkNeeds(tx: Tx, spots: Pick<SpotNeeds, 'requiredQuals'>[] = []): void {
  for (const [index, { requiredQuals }] of spots.entries()) {
    checkKeys(tx, `spots.${index}.requiredQuals`, requiredQuals);
  }
}
