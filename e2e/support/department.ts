// Builds what a test starts from, through the same calls that the apps make.
import { randomUUID } from 'node:crypto';

import { createDepartment } from './operator';

export const PASSWORD = 'ladder company 9';

const HOUR = 3_600_000;

export const addressFor = (name) => `${name}.${randomUUID().slice(0, 8)}@example.org`;
export const hoursFromNow = (hours) => new Date(Date.now() + hours * HOUR).toISOString();

function callerWith(rigseat, headers = {}) {
  async function call(method, path, body?) {
    const response = await fetch(rigseat.url + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  }
  return {
    get: (path) => call('GET', path),
    post: (path, body?) => call('POST', path, body),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
  };
}

/** Signs in as the phone does. */
export async function signedInCaller(rigseat, email, departmentName) {
  const anyone = callerWith(rigseat);
  const login = await anyone.post('/auth/login', { email, password: PASSWORD });
  const { token } = login.token
    ? login
    : await anyone.post('/auth/mfa', { ...login, code: await rigseat.inbox.code(email) });

  const bearer = { Authorization: `Bearer ${token}` };
  const { memberships } = await callerWith(rigseat, bearer).get('/me');
  const { departmentId } = memberships.find((each) => each.departmentName === departmentName);
  return { ...callerWith(rigseat, { ...bearer, 'X-Department-Id': departmentId }), email, token };
}

async function join(rigseat, email, departmentName) {
  const token = new URL(await rigseat.inbox.invitationLink(email)).searchParams.get('token');
  await callerWith(rigseat).post('/auth/invitation', { token, password: PASSWORD });
  return signedInCaller(rigseat, email, departmentName);
}

export async function aDepartment(
  rigseat,
  { name = 'Alder Creek Fire', email = addressFor('chief') } = {},
) {
  await createDepartment(rigseat, name, email);
  const admin = await join(rigseat, email, name);
  await admin.patch('/department', { enabled: true });

  function invitee(details = {}) {
    return admin.post('/members', {
      displayName: 'June Park',
      email: addressFor('member'),
      qualifications: ['medic'],
      ...details,
    });
  }

  async function member(details = {}) {
    const added = await invitee(details);
    return { id: added.id, ...(await join(rigseat, added.email, name)) };
  }

  function shift({ startsInHours = 48, ...details } = {}) {
    return admin.post('/shifts', {
      name: 'Day',
      station: 'Station 1',
      start: hoursFromNow(startsInHours),
      end: hoursFromNow(startsInHours + 8),
      isHomeShift: false,
      spots: [{ label: 'Medic', requiredQuals: ['medic'], required: true }],
      ...details,
    });
  }

  return { admin, invitee, member, shift };
}
