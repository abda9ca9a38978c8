// Writes rows straight into the database, past the rules. The sample department and the tests start from these.
import { randomUUID } from 'node:crypto';

import type { Hours, Role } from '@rigseat/domain';

import type { Db } from '../src/db/connect';
import type { Tx } from '../src/db/transaction';
import { insertShifts, type NewShift } from '../src/features/shifts/queries';
import { listSpotsOfShifts, type SpotRow } from '../src/features/spots/queries';
import { findOrAddStation } from '../src/features/stations/queries';

/** An address that already has an account keeps it. */
export async function insertAccount(db: Db, email: string, passwordHash: string): Promise<string> {
  const { id } = await db
    .insertInto('accounts')
    .values({ email, passwordHash })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

type NewMember = {
  departmentId: string;
  accountId: string | null;
  displayName: string;
  email: string | null;
  phone?: string;
  role?: Role;
  active?: boolean;
  qualifications?: string[];
  /** Expiry dates, by qualification. */
  certifications?: Record<string, string>;
};

export async function insertMember(
  db: Db,
  { certifications = {}, ...member }: NewMember,
): Promise<string> {
  const { id, departmentId } = await db
    .insertInto('members')
    .values(member)
    .returning(['id', 'departmentId'])
    .executeTakeFirstOrThrow();
  for (const [qualification, expiresOn] of Object.entries(certifications)) {
    await db
      .insertInto('certifications')
      .values({ departmentId, memberId: id, qualification, expiresOn })
      .execute();
  }
  return id;
}

export type ShiftPlan = Hours &
  Pick<NewShift, 'name' | 'isHomeShift' | 'spots'> & { station: string };

export async function insertShift(tx: Tx, { station, ...shift }: ShiftPlan): Promise<SpotRow[]> {
  const id = randomUUID();
  const { id: stationId } = await findOrAddStation(tx, station);
  await insertShifts(tx, [{ ...shift, id, stationId }]);
  return listSpotsOfShifts(tx, [id]);
}
