import type { Transaction } from './pipeline';
import { PLAN_FOR_LOOK_UPS } from './planning';

const WALL_IN = `
  select concat(
    set_config('rigseat.department_id', $1, true),
    set_config('rigseat.account_id', $2, true),
    set_config('role', 'rigseat_app', true),
    ${PLAN_FOR_LOOK_UPS}
  )
`;

/** Walls the rest of the transaction in with one department's rows. */
export function wallIn(transaction: Transaction, departmentId: string, accountId = ''): void {
  transaction.send(WALL_IN, [departmentId, accountId]);
}
