import { describe, expect, test } from 'vitest';

import { at, world } from '../../../../test/harness';
import { aPendingTrade } from '../../trades/__tests__/builders';
import { aRoster, readerFor, workDay } from './builders';

describe('coverage', () => {
  const linesOf = ({ rows }) => rows.map(({ name, percent }) => `${name} ${percent}`);

  test('a part shift counts by its hours', async () => {
    const { department, june, read } = await aRoster({ allowsPartShifts: true });
    const spot = await department.openSpot();
    await june.post(`/spots/${spot.id}/assign`, { start: spot.start, end: at('2027-06-12 10:00') });

    expect((await read('coverage')).totals).toMatchObject({
      filledHours: 3,
      openHours: 9,
      percent: 25,
    });
  });

  test("it is given by station, by the station's own weekday and by qualification", async () => {
    const { department, june, read } = await aRoster();
    await department.spotHeldBy(june, { requiredQuals: ['emt', 'firefighter'] });
    await department.openSpot({
      requiredQuals: ['emt'],
      station: 'Station 2',
      start: '2027-06-13 22:00',
      end: '2027-06-14 02:00',
    });

    expect(linesOf(await read('coverage'))).toEqual([
      'Station 1 100',
      'Station 2 0',
      'Sunday 0',
      'Saturday 100',
      'EMT 75',
      'Firefighter 100',
    ]);
  });

  test('a medic whose card runs out before the shift covers none of it', async () => {
    const { department, admin, june, read } = await aRoster({}, { qualifications: ['medic'] });
    await department.spotHeldBy(june, { requiredQuals: ['medic'] });

    await admin.put(`/members/${june.id}/certifications`, {
      certifications: [{ qualification: 'medic', expiresOn: '2027-06-10' }],
    });

    expect((await read('coverage')).totals).toMatchObject({ ineligibleHours: 12, percent: 0 });
  });

  test('optional spots and Home Shifts fill no required hours', async () => {
    const { department, admin, june, read } = await aRoster();
    await department.openSpot();
    await department.spotHeldBy(june, { required: false });
    await department.spotHeldBy(admin, { isHomeShift: true });

    expect((await read('coverage')).totals).toMatchObject({
      requiredHours: 12,
      percent: 0,
      optionalHours: 12,
    });
  });
});

describe('shift reports', () => {
  async function twoReports() {
    const { department, june, read } = await aRoster();
    await workDay(department, june, '2027-06-10', {
      callCount: 2,
      equipmentIssue: true,
      notes: 'Flat tire',
    });
    await workDay(department, june, '2027-06-12', { callCount: 3 });
    return read;
  }

  test('calls and equipment issues are added up', async () => {
    const read = await twoReports();

    expect((await read('shift-reports')).totals).toEqual({
      calls: 5,
      equipmentIssues: 1,
      stations: [{ name: 'Station 1', calls: 5 }],
    });
  });

  test('those with an equipment issue can be listed alone', async () => {
    const read = await twoReports();

    expect((await read('shift-reports', { only: 'equipment' })).rows).toMatchObject([
      {
        start: '2027-06-10 07:00',
        endedAt: '2027-06-10 19:00',
        member: 'June',
        notes: 'Flat tire',
      },
    ]);
  });
});

describe('missed clock-ins', () => {
  test.each([
    ['2027-06-12 18:59', []],
    ['2027-06-12 19:00', [{ member: 'June', start: '2027-06-12 07:00', hours: 12 }]],
  ])('a clock-in is missed only once the spot has ended (%s)', async (now, rows) => {
    const { department, june, read } = await aRoster();
    await department.spotHeldBy(june);
    world.setTime(now);

    expect((await read('missed-clock-ins')).rows).toMatchObject(rows);
  });

  test('a worked spot, an open spot and a Home Shift are not missed', async () => {
    const { department, admin, june, read } = await aRoster();
    await department.openSpot();
    await department.spotHeldBy(admin, { isHomeShift: true });
    await workDay(department, june, '2027-06-12');

    expect((await read('missed-clock-ins')).totals).toEqual({ hours: 0, members: [] });
  });
});

describe('trades', () => {
  test('an approved swap names both members, both spots and the officer', async () => {
    const { department, admin, june, read } = await aRoster({ requiresTradeApproval: true });
    const omar = await department.member({ displayName: 'Omar' });
    const spot = await department.spotHeldBy(june);
    const back = await department.spotHeldBy(omar, {
      start: '2027-06-15 07:00',
      end: '2027-06-15 19:00',
    });
    const { body } = await june.post('/trades', {
      spotId: spot.id,
      toMemberId: omar.id,
      returnSpotId: back.id,
    });
    await omar.post(`/trades/${body.id}/pick-up`);
    await admin.post(`/trades/${body.id}/approve`, { toMemberId: omar.id });

    expect((await read('trades')).rows).toMatchObject([
      {
        giver: 'June',
        taker: 'Omar',
        start: '2027-06-12 07:00',
        returnStart: '2027-06-15 07:00',
        state: 'Completed',
        outcome: 'Approved by Dana',
      },
    ]);
  });

  test('a pending trade reads as cancelled once its shift starts, though no job has run', async () => {
    const { officer } = await aPendingTrade();
    world.setTime('2027-06-12 07:00');

    expect(await readerFor(officer)('trades')).toMatchObject({
      totals: { pending: 0, cancelled: 1 },
      rows: [{ state: 'Cancelled' }],
    });
  });

  test('a trade is still listed after its shift is cancelled', async () => {
    const { department, admin, june, read } = await aRoster();
    const spot = await department.spotHeldBy(june);
    await june.post('/trades', { spotId: spot.id });
    await admin.delete(`/shifts/${spot.shiftId}`).expect(204);

    expect((await read('trades')).rows).toMatchObject([{ giver: 'June', state: 'Cancelled' }]);
  });
});
