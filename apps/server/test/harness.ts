import supertest from 'supertest';

import { formatHours } from '@rigseat/domain';

import { addDepartment, addMember, addShift, addSpot } from './builders';
import { world } from './currentWorld';
import { ZONE } from './time';

export { world } from './currentWorld';
export { race } from './race';
export { at } from './time';

/** Calls the server with these headers. With none, as nobody. */
export function aClient(headers = {}) {
  const call = (method) => (path, body?) =>
    supertest(world.url)[method](path).set(headers).send(body);
  return {
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}

export async function aDepartment(settings = {}) {
  const { id } = await addDepartment(world, settings);

  async function member(details = {}) {
    const person = await addMember(world, id, details);
    return {
      ...person,
      ...aClient({ Authorization: `Bearer ${person.token}`, 'X-Department-Id': id }),
    };
  }

  return {
    id,
    member,
    officer: (details = {}) => member({ ...details, role: 'officer' }),
    admin: (details = {}) => member({ ...details, role: 'admin' }),
    shift: (details = {}) => addShift(world, id, details),
    openSpot: (details = {}) => addSpot(world, id, details),
    spotHeldBy: (holder, details = {}) => addSpot(world, id, { ...details, assigneeId: holder.id }),
  };
}

/** The spot as this person sees it on Shift detail. */
export async function seenBy(person, spot) {
  const { body } = await person.get(`/shifts/${spot.shiftId}`).expect(200);
  return body.spots.find(({ id }) => id === spot.id);
}

/** This person's inbox, newest first. */
export async function alertsOf(person) {
  const { body } = await person.get('/alerts').expect(200);
  return body.alerts;
}

/** A shift's spots as lines such as "07:00 – 19:00 Medic: June". */
export async function crewOf(person, { shiftId }) {
  const { body } = await person.get(`/shifts/${shiftId}`).expect(200);
  return body.spots.map(
    (spot) => `${formatHours(spot, ZONE)} ${spot.label}: ${spot.assigneeName ?? 'open'}`,
  );
}
