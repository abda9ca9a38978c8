import { sql } from 'kysely';

import type { Transaction } from './pipeline';
import { planForLookUps } from './planning';

/** Walls the rest of the transaction in with one department's rows. */
export function wallIn({ send }: Transaction, departmentId: string, accountId = ''): void {
  send(sql`
    select concat(
      set_config('rigseat.department_id', ${departmentId}, true),
      set_config('rigseat.account_id', ${accountId}, true),
      set_config('role', 'rigseat_app', true),
      ${planForLookUps}
    )
  `);
}
