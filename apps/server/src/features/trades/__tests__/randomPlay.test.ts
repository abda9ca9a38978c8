import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addTime, groupBy, HOUR } from '@rigseat/domain';

import { aDepartment } from '../../../../test/harness';

const QUALIFICATIONS = [['emt'], ['emt'], ['emt', 'medic'], ['emt', 'medic'], ['medic'], []];
const HOURS = [
  { start: '2027-06-12 07:00', end: '2027-06-12 19:00' },
  { start: '2027-06-12 13:00', end: '2027-06-13 01:00' },
  { start: '2027-06-12 19:00', end: '2027-06-13 07:00' },
];

async function aBusyDepartment() {
  const department = await aDepartment({ requiresTradeApproval: true, allowsPartShifts: true });
  const members = [];
  for (const qualifications of QUALIFICATIONS)
    members.push(await department.member({ qualifications }));
  for (const hours of HOURS) {
    await department.shift({
      ...hours,
      spots: [{ requiredQuals: ['emt'] }, { requiredQuals: ['medic'] }, {}],
    });
  }
  return { members, officer: await department.officer() };
}

const someHoursOf = (spot) => ({
  start: addTime(spot.start, 2 * HOUR),
  end: addTime(spot.start, 5 * HOUR),
});

/** What people could try now. The dice choose who, and on which spot; the server may well refuse. */
function stepsFor({ members, officer }, spots, [first, second]) {
  const pick = (list, die) => list[die % list.length] ?? spots[0];
  const holderOf = (spot) => members.find(({ id }) => id === spot.assigneeId) ?? officer;
  const member = pick(members, first);
  const open = pick(
    spots.filter((spot) => !spot.assigneeId),
    second,
  );
  const [held, otherHeld] = [first, second].map((die) =>
    pick(
      spots.filter((spot) => spot.assigneeId),
      die,
    ),
  );
  const offered = pick(
    spots.filter((spot) => spot.offer?.state === 'offered'),
    second,
  );
  const { offer: pending } = pick(
    spots.filter((spot) => spot.offer?.state === 'pending'),
    second,
  );
  const picker = members.find(({ id }) => id === offered.offer?.toMemberId) ?? member;
  const decision = { toMemberId: pending?.toMemberId, reason: 'No' };

  return {
    signUp: () => member.post(`/spots/${open.id}/assign`),
    takePart: () => member.post(`/spots/${open.id}/assign`, someHoursOf(open)),
    offer: () => holderOf(held).post('/trades', { spotId: held.id }),
    offerPart: () => holderOf(held).post('/trades', { spotId: held.id, ...someHoursOf(held) }),
    swap: () => holderOf(held).post('/trades', { spotId: held.id, returnSpotId: otherHeld.id }),
    pickUp: () => picker.post(`/trades/${offered.offer?.tradeId}/pick-up`),
    cancel: () => holderOf(offered).post(`/trades/${offered.offer?.tradeId}/cancel`),
    approve: () => officer.post(`/trades/${pending?.tradeId}/approve`, decision),
    decline: () => officer.post(`/trades/${pending?.tradeId}/decline`, decision),
    release: () => officer.post(`/spots/${held.id}/release`),
    move: () =>
      officer.post(`/spots/${open.id}/move`, { memberId: held.assigneeId, fromSpotId: held.id }),
  };
}

function expectEveryoneQualifiedAndInOnePlace(members, spots) {
  for (const member of members) {
    const held = spots
      .filter(({ assigneeId }) => assigneeId === member.id)
      .sort((a, b) => a.start.localeCompare(b.start));
    expect(member.qualifications).toEqual(
      expect.arrayContaining(held.flatMap((spot) => spot.requiredQuals)),
    );
    expect(held.filter((spot, index) => index > 0 && spot.start < held[index - 1].end)).toEqual([]);
  }
}

function expectPartsToCoverEachSeatOnce(shifts) {
  for (const shift of shifts) {
    const seats = [...groupBy(shift.spots, (spot) => spot.seatId).values()];
    expect(seats).toHaveLength(3);
    for (const parts of seats) {
      expect([...parts.map(({ start }) => start), shift.end]).toEqual([
        shift.start,
        ...parts.map(({ end }) => end),
      ]);
    }
  }
}

const spotsOf = (shifts) => shifts.flatMap(({ spots }) => spots);
const filledTime = (shifts) =>
  spotsOf(shifts).reduce(
    (sum, spot) => sum + (spot.assigneeId ? Date.parse(spot.end) - Date.parse(spot.start) : 0),
    0,
  );

const TRADE_STEPS = ['offer', 'offerPart', 'swap', 'pickUp', 'cancel', 'approve', 'decline'];
const STEPS = [...TRADE_STEPS, 'signUp', 'takePart', 'release', 'move'];

test('no run of sign-ups, trades, splits, releases and moves breaks the schedule', async () => {
  // Sign-ups and pick-ups come up more often, since many of them are refused.
  const someStep = fc.constantFrom(
    ...STEPS,
    'signUp',
    'signUp',
    'signUp',
    'pickUp',
    'pickUp',
    'pickUp',
  );
  const someRun = fc.array(fc.tuple(someStep, fc.nat(1000), fc.nat(1000)), {
    minLength: 100,
    maxLength: 100,
  });
  const succeeded = new Set();

  const property = fc.asyncProperty(someRun, async (run) => {
    const department = await aBusyDepartment();
    const readMonth = async () => (await department.officer.get('/months/2027-06')).body.shifts;
    let shifts = await readMonth();

    for (const [step, ...dice] of run) {
      const before = filledTime(shifts);
      const response = await stepsFor(department, spotsOf(shifts), dice)[step]();
      if (response.ok) succeeded.add(step);
      shifts = await readMonth();

      expectEveryoneQualifiedAndInOnePlace(department.members, spotsOf(shifts));
      expectPartsToCoverEachSeatOnce(shifts);
      if (TRADE_STEPS.includes(step)) expect(filledTime(shifts)).toBe(before);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 5, unbiased: true, endOnFailure: true });

  expect(succeeded).toEqual(new Set(STEPS));
});
