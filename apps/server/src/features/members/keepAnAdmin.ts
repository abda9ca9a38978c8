import { lastAdmin } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { hasAdminWhoCanSignIn } from './queries';

/** Call it after a change of roles, with the set-up locked. Its refusal undoes the change. */
export async function keepAnAdmin(tx: Tx): Promise<void> {
  if (!(await hasAdminWhoCanSignIn(tx))) throw new Refused(lastAdmin());
}
