import { noSuchQualification } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';

/** Refuses, as a fault of `field`, a key that is not one of the department's qualifications. */
export function checkKeys(tx: Tx, field: string, keys: string[] = []): void {
  const known = tx.department.qualifications.map(({ key }) => key);
  const unknown = keys.find((key) => !known.includes(key));
  if (unknown !== undefined) {
    throw new Refused(noSuchQualification(field, unknown));
  }
}
