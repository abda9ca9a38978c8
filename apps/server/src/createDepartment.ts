import { fileURLToPath } from 'node:url';

import { systemClock } from './clock';
import { openDatabase } from './db/openDatabase';
import { foundDepartment } from './features/departments/foundDepartment';
import { readFounding } from './features/departments/readFounding';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { readSettings } from './settings';

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

async function createDepartment(): Promise<void> {
  const founding = readFounding(process.argv.slice(2));
  const settings = readSettings(process.env);
  const { db, pool } = await openDatabase(settings.databaseUrl, MIGRATIONS, createLogger('warn'));
  try {
    const mailer = createSmtpMailer(settings);
    const services = { ...settings, db, pool, clock: systemClock, mailer };
    const { isNew } = await foundDepartment(services, founding);
    console.log(
      isNew ? `Created ${founding.name}.` : `${founding.name} already exists, and is unchanged.`,
    );
    console.log(`Mailed an invitation to ${founding.adminEmail}.`);
  } finally {
    await pool.end();
  }
}

await createDepartment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
// The mailer keeps its connection for a next mail.
process.exit();
