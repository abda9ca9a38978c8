import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { systemClock } from '../../apps/server/src/clock';
import { connect } from '../../apps/server/src/db/connect';
import { foundDepartment } from '../../apps/server/src/features/departments/foundDepartment';
import { createLogger } from '../../apps/server/src/logger';
import { createSmtpMailer } from '../../apps/server/src/mail/smtpMailer';
import { readSettings } from '../../apps/server/src/settings';
import { ROOT } from '../../apps/server/test/serverProcess';

export const ZONE = 'America/Chicago';
const ADMIN_NAME = 'Dana Whitfield';

export function runCreateCommand({ env }, name, adminEmail) {
  const flags = ['--name', name, '--timezone', ZONE, '--admin-name', ADMIN_NAME];
  const command = ['run', 'department:create', '--', ...flags, '--admin-email', adminEmail];
  return promisify(execFile)('npm', command, { cwd: ROOT, env });
}

export function withDatabase({ env }, work) {
  const { db, pool } = connect(env.DATABASE_URL, createLogger('warn'));
  return work(db, pool).finally(() => pool.end());
}

/** What the command does, without the second that it takes to start. */
export async function createDepartment({ env }, name, adminEmail) {
  const settings = readSettings(env);
  const services = { ...settings, clock: systemClock, mailer: createSmtpMailer(settings) };
  const founding = { name, timezone: ZONE, adminName: ADMIN_NAME, adminEmail };
  await withDatabase({ env }, (db, pool) => foundDepartment({ ...services, db, pool }, founding));
}
