// Plain data in and out, so that the phone's tests can call these through test/serve.ts.
import { hashSync } from '@node-rs/argon2';

import { insertAccount, insertMember, insertShift } from '../dev/builders';
import { inDepartment } from '../src/db/transaction';
import { insertDepartment } from '../src/features/departments/queries';
import { startSession } from '../src/features/sessions/startSession';
import { at, ZONE } from './time';
import type { World } from './world';

const password = 'a test password';
const passwordHash = hashSync(password, { memoryCost: 8, timeCost: 1 });
let people = 0;

export async function addDepartment({ services }: World, settings = {}) {
  const department = { name: 'Cedar Hollow', timezone: ZONE, enabled: true, ...settings };
  return { ...department, id: await insertDepartment(services.db, department) };
}

/** A member who has accepted their invitation and is signed in. The same address gives the same account. */
export async function addMember(
  { services }: World,
  departmentId,
  { hasAccount = true, ...details } = {},
) {
  people += 1;
  const member = {
    displayName: `Member ${people}`,
    email: `member${people}@example.org`,
    role: 'member',
    ...details,
  };
  const accountId = hasAccount
    ? await insertAccount(services.db, member.email, passwordHash)
    : null;
  const id = await insertMember(services.db, { ...member, departmentId, accountId });
  const passedSecondStep = member.role !== 'member';
  const token = accountId && (await startSession(services, { accountId, passedSecondStep }));
  return { ...member, id, departmentId, accountId, password, token };
}

/** June 12, 07:00 to 19:00, with one open, required spot that needs no qualification. */
export async function addShift({ services }: World, departmentId, details = {}) {
  const { start = '2027-06-12 07:00', end = '2027-06-12 19:00', spots = [{}], ...rest } = details;
  const shift = {
    name: 'Day',
    station: 'Station 1',
    isHomeShift: false,
    ...rest,
    start: at(start),
    end: at(end),
    spots: spots.map((spot) => ({ label: 'Crew', requiredQuals: [], required: true, ...spot })),
  };
  const rows = await inDepartment(services, { departmentId }, (tx) => insertShift(tx, shift));
  return { ...shift, id: rows[0].shiftId, spots: rows };
}

/** A shift with one spot. Takes the details of both, and returns the spot. */
export async function addSpot(world: World, departmentId, details = {}) {
  const {
    label = 'Crew',
    requiredQuals = [],
    required = true,
    assigneeId = null,
    ...shift
  } = details;
  const spots = [{ label, requiredQuals, required, assigneeId }];
  return (await addShift(world, departmentId, { ...shift, spots })).spots[0];
}
