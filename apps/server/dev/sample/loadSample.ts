import { hash } from '@node-rs/argon2';

import { localDate } from '@rigseat/domain';

import type { Db } from '../../src/db/connect';
import { inTransaction } from '../../src/db/pipeline';
import { enterDepartment, type Tx } from '../../src/db/transaction';
import { insertDepartment } from '../../src/features/departments/queries';
import type { Caller } from '../../src/features/sessions/authenticate';
import type { Services } from '../../src/services';
import { insertAccount, insertMember } from '../builders';
import { LOGINS, PASSWORD } from './logins';
import { addPastDuty } from './pastDuty';
import { addPatterns } from './patterns';
import { addRoster } from './roster';
import { addSchedule } from './schedule';
import { addStories } from './stories';

const CEDAR_HOLLOW = {
  name: 'Cedar Hollow Fire & EMS',
  timezone: 'America/New_York',
  enabled: true,
  requiresTradeApproval: true,
  allowsPartShifts: true,
  maxConsecutiveHours: 48,
  minRestHours: 12,
  monthlyMinimumHours: 96,
};

/** Loads the sample around today's date, all or nothing, unless the database has a department already. */
export async function loadSample({
  db,
  pool,
  clock,
}: Pick<Services, 'db' | 'pool' | 'clock'>): Promise<void> {
  if (await db.selectFrom('departments').select('id').executeTakeFirst()) return;
  const passwordHash = await hash(PASSWORD);
  const today = localDate(clock.now(), CEDAR_HOLLOW.timezone);

  await inTransaction(pool, async (transaction) => {
    const departmentId = await insertDepartment(transaction.db, CEDAR_HOLLOW);
    await addRoster(transaction.db, departmentId, passwordHash, today);
    await addEmptyDepartment(transaction.db, passwordHash);
    await insertAccount(transaction.db, LOGINS.uninvited.email, passwordHash);

    const tx = await enterDepartment(transaction, clock, { departmentId });
    await addPatterns(tx, await callerNamed(tx, 'dana'), today);
    await addSchedule(tx, today);
    await addStories(tx, (firstName) => callerNamed(tx, firstName));
    await addPastDuty(tx, (await callerNamed(tx, 'nell')).memberId);
  });
}

async function addEmptyDepartment(db: Db, passwordHash: string): Promise<void> {
  const { email } = LOGINS.admin;
  await insertMember(db, {
    departmentId: await insertDepartment(db, {
      name: 'Pine Ridge Rescue Squad',
      timezone: 'America/Chicago',
      enabled: true,
    }),
    accountId: await insertAccount(db, email, passwordHash),
    displayName: 'Dana Whitfield',
    email,
    role: 'admin',
  });
}

async function callerNamed(tx: Tx, firstName: string): Promise<Caller> {
  const member = await tx.db
    .selectFrom('members')
    .select(['id as memberId', 'accountId', 'departmentId', 'role', 'displayName'])
    .where('email', '=', `${firstName}@example.org`)
    .$narrowType<{ accountId: string }>()
    .executeTakeFirstOrThrow();
  return { ...member, departmentName: tx.department.name };
}
