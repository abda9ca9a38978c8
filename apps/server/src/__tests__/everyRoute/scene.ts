import { anInvitee, lastCode, lastLinkToken, logIn } from '../../../test/accounts';
import { aClient, alertsOf, at } from '../../../test/harness';
import { aPlanner } from '../../../test/planner';

async function post(person, path, body?) {
  return (await person.post(path, body).expect(200)).body;
}

function onJune(day) {
  return { start: `2027-06-${day} 07:00`, end: `2027-06-${day} 19:00` };
}

/** A department with one of everything that a route can name. What belongs to someone is `member`'s. */
export async function aFullDepartment() {
  const planner = await aPlanner({
    requiresTradeApproval: true,
    allowsPartShifts: true,
    withdrawCutoffHours: 24,
    maxConsecutiveHours: 48,
  });
  const { department, admin } = planner;
  const people = {
    admin,
    officer: await department.officer(),
    member: await department.member({ qualifications: ['medic'] }),
    colleague: await department.member({ qualifications: ['medic'] }),
    removed: await department.member(),
  };
  await admin.delete(`/members/${people.removed.id}`).expect(204);

  return {
    department,
    ...people,
    ...(await addSpots(department, people)),
    ...(await addTrades(department, people)),
    ...(await addSetUp(planner)),
    ...(await addSecrets(people)),
    alert: (await alertsOf(people.member))[0],
    timeAway: await post(people.member, '/me/time-away', {
      kind: 'dates',
      firstDay: '2027-08-01',
      lastDay: '2027-08-02',
    }),
  };
}

async function addSpots(department, { member, colleague, officer }) {
  const open = await department.openSpot({ ...onJune(12), requiredQuals: ['medic'] });
  await post(officer, `/spots/${open.id}/help`);

  async function aWorkedSpot(start, end) {
    const spot = await department.spotHeldBy(member, { start, end });
    const times = { clockInAt: at(start), reason: 'No signal' };
    await officer.put(`/spots/${spot.id}/times`, times).expect(200);
    return spot;
  }
  const reported = await aWorkedSpot('2027-06-01 01:00', '2027-06-01 04:00');
  await post(member, `/spots/${reported.id}/report`, { endAt: reported.end, callCount: 1 });

  const shortHanded = await department.shift({
    ...onJune(13),
    spots: [{ requiredQuals: ['medic'] }, { required: false, assigneeId: member.id }],
  });
  return {
    open,
    reported,
    unreported: await aWorkedSpot('2027-06-01 05:00', '2027-06-01 08:00'),
    underWay: await department.spotHeldBy(member, { ...onJune('01'), start: '2027-06-01 11:00' }),
    gap: shortHanded.spots[0],
    spare: shortHanded.spots[1],
    held: await department.spotHeldBy(member, onJune(14)),
    colleagues: await department.spotHeldBy(colleague, onJune(15)),
  };
}

async function addTrades(department, { member, colleague }) {
  async function anOffer(giver, day, details = {}) {
    const spot = await department.spotHeldBy(giver, onJune(day));
    return post(giver, '/trades', { spotId: spot.id, ...details });
  }
  return {
    ownOffer: await anOffer(member, 16),
    giveaway: await anOffer(colleague, 17),
    directOffer: await anOffer(colleague, 18, { toMemberId: member.id }),
    pending: await post(member, `/trades/${(await anOffer(colleague, 19)).id}/pick-up`),
  };
}

async function addSetUp({ admin, ...planner }) {
  const template = await planner.template();
  const pattern = await planner.pattern(template);
  await planner.publish('2027-07-01', '2027-07-02');
  return {
    template,
    pattern,
    published: (await planner.shiftsIn('2027-07'))[0],
    publication: (await admin.get('/publications/latest')).body.publication,
    station: await post(admin, '/stations', { name: 'Boathouse' }),
    qualification: await post(admin, '/qualifications', { name: 'Diver' }),
  };
}

async function addSecrets({ admin, officer, member }) {
  await aClient().post('/auth/forgot-password', { email: member.email }).expect(204);
  const { challengeId } = (await logIn(officer)).body;
  return {
    challenge: { challengeId, code: lastCode() },
    resetToken: await lastLinkToken(member.email),
    invitee: await anInvitee(admin),
    calendarToken: new URL((await post(member, '/me/calendar')).url).searchParams.get('token'),
    trackerKey: await post(admin, '/tracker/keys', { name: 'Tracker' }),
  };
}
