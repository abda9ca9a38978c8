import { describe, expect, test } from 'vitest';

import { at, crewOf, seenBy, world } from '../../../../test/harness';
import { anAmbulance, anAmbulanceWithoutItsMedic } from './builders';

const night = { name: 'Night', start: '2027-06-12 19:00', end: '2027-06-13 07:00' };

async function lastHistoryRow() {
  return (
    await world.services.pool.query(
      'select actor_id, summary, reason from history order by id desc',
    )
  ).rows[0];
}

describe('assigning', () => {
  test.each([
    ['no override', {}, 422],
    ['an override with no reason', { override: true }, 422],
    ['an override and a reason', { override: true, reason: 'Storm' }, 200],
  ])('past the hour limit with %s', async (_grounds, grounds, status) => {
    const { department, officer, cal } = await anAmbulance({ maxConsecutiveHours: 12 });
    const spot = await department.openSpot(night);

    expect(
      (await officer.post(`/spots/${spot.id}/assign`, { memberId: cal.id, ...grounds })).status,
    ).toBe(status);
  });

  test('a member cannot override the hour limit for themselves', async () => {
    const { department, cal } = await anAmbulance({ maxConsecutiveHours: 12 });
    const spot = await department.openSpot(night);

    expect(
      (await cal.post(`/spots/${spot.id}/assign`, { override: true, reason: 'Keen' })).status,
    ).toBe(403);
  });

  test('nobody overrides a qualification', async () => {
    const { officer, wes, medicSpot } = await anAmbulanceWithoutItsMedic();

    const response = await officer.post(`/spots/${medicSpot.id}/assign`, {
      memberId: wes.id,
      override: true,
      reason: 'Storm',
    });

    expect(response.body.message).toBe('Requires Medic');
  });

  test('is kept in the history, with who did it and why', async () => {
    const { department, officer, wes } = await anAmbulance();
    const spot = await department.openSpot(night);

    await officer.post(`/spots/${spot.id}/assign`, { memberId: wes.id, reason: 'His turn' });

    expect(await lastHistoryRow()).toEqual({
      actor_id: officer.id,
      summary: 'Assigned Wes: Sat, Jun 12, Night · Crew · Station 1, 19:00 – 07:00',
      reason: 'His turn',
    });
  });

  test('lists who can take the spot first, and the reason for each who cannot', async () => {
    const { officer, medicSpot, emtSpot } = await anAmbulanceWithoutItsMedic();

    const response = await officer.get(`/spots/${medicSpot.id}/members`);

    expect(response.body.members).toMatchObject([
      { displayName: 'June', refusal: null, fromSpot: { id: emtSpot.id } },
      { displayName: 'Cal', refusal: { message: 'Marked out for these hours' } },
      { displayName: 'Rosa', refusal: { message: 'Requires Medic' } },
      { displayName: 'Wes', refusal: { message: 'Requires Medic' } },
    ]);
  });
});

describe('moving June, who clocked in at 06:50, to the empty medic spot', () => {
  async function moveJuneAt(time) {
    const { officer, june, medicSpot, emtSpot } = await anAmbulanceWithoutItsMedic();
    world.setTime('2027-06-12 06:50');
    await june.post(`/spots/${emtSpot.id}/clock-in`);
    world.setTime(`2027-06-12 ${time}`);
    await officer
      .post(`/spots/${medicSpot.id}/move`, { memberId: june.id, fromSpotId: emtSpot.id })
      .expect(200);
    return { officer, medicSpot };
  }

  test('in the first minutes gives her the whole spot', async () => {
    const { officer, medicSpot } = await moveJuneAt('07:10');

    expect(await crewOf(officer, medicSpot)).toEqual([
      '07:00 – 19:00 Medic: June',
      '07:00 – 19:00 EMT: open',
    ]);
  });

  test('does not make her clock in again', async () => {
    const { officer, medicSpot } = await moveJuneAt('07:10');

    expect((await seenBy(officer, medicSpot)).clockedInAt).toBe(at('2027-06-12 06:50'));
  });

  test('at noon leaves her the morning that she worked', async () => {
    const { officer, medicSpot } = await moveJuneAt('12:00');

    expect(await crewOf(officer, medicSpot)).toEqual([
      '07:00 – 12:00 Medic: open',
      '12:00 – 19:00 Medic: June',
      '07:00 – 12:00 EMT: June',
      '12:00 – 19:00 EMT: open',
    ]);
  });
});

describe('correcting times', () => {
  async function correct(times) {
    const { officer, medicSpot } = await anAmbulance();
    world.setTime('2027-06-12 20:00');
    return officer.put(`/spots/${medicSpot.id}/times`, { reason: 'Phone was dead', ...times });
  }

  test('adds a clock-in and an end', async () => {
    const response = await correct({
      clockInAt: at('2027-06-12 06:55'),
      endAt: at('2027-06-12 19:30'),
    });

    expect(response.body.spots[0]).toMatchObject({
      clockedInAt: at('2027-06-12 06:55'),
      endedAt: at('2027-06-12 19:30'),
    });
  });

  test('keeps the old value and the reason in the history', async () => {
    await correct({ clockInAt: at('2027-06-12 06:55') });

    expect(await lastHistoryRow()).toMatchObject({
      summary: 'Corrected Cal’s times: Day · Medic, clock-in Sat, Jun 12 06:55 (was not set)',
      reason: 'Phone was dead',
    });
  });

  test.each([
    ['an end with no clock-in', { endAt: at('2027-06-12 19:00') }, 'clockInAt'],
    ['a clock-in on another day', { clockInAt: at('2027-06-10 07:00') }, 'clockInAt'],
    [
      'an end before the clock-in',
      { clockInAt: at('2027-06-12 09:00'), endAt: at('2027-06-12 08:00') },
      'endAt',
    ],
  ])('refuses %s', async (_fault, times, field) => {
    expect(Object.keys((await correct(times)).body.fields)).toEqual([field]);
  });
});
