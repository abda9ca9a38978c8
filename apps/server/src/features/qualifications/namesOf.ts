import type { Tx } from '../../db/transaction';

/** "“EMT”, “Medic”", in the department's order whatever the order of the keys. */
export function namesOf(tx: Tx, keys: string[]): string {
  return tx.department.qualifications
    .filter(({ key }) => keys.includes(key))
    .map(({ name }) => `“${name}”`)
    .join(', ');
}
