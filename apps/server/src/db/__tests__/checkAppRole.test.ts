import { expect, test } from 'vitest';

import { world } from '../../../test/harness';
import { checkAppRole } from '../checkAppRole';

test('a database that was restored without its grants is refused, naming the role', async () => {
  const { pool } = world.services;
  await pool.query('revoke all on all tables in schema public from rigseat_app');

  await expect(checkAppRole(pool)).rejects.toThrow('The database role rigseat_app cannot be used');
});
