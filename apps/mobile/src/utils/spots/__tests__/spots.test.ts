import { dialLink } from '@/utils/dialLink';
import { searchByName } from '@/utils/searchByName';
import { fromWallClock } from '@rigseat/domain';

import { placeTime } from '../placeTime';
import { followSpot } from '../shiftSpots';
import { listSpotActions } from '../spotActions';

const ZONE = 'America/Chicago';
const june = (day, time) => fromWallClock(`2027-06-${day}`, time, ZONE);

const dayHours = { start: june(12, '07:00'), end: june(12, '19:00') };

describe("a spot's menu", () => {
  function menuOf(spot, { isOfficer = false, now = june(10, '12:00') } = {}) {
    const department = {
      clockInWindowMin: 30,
      withdrawCutoffHours: null,
      allowsPartShifts: true,
      minPartMinutes: 60,
    };
    const whole = { ...dayHours, required: true, assigneeId: null, refusal: null, ...spot };
    const viewer = { member: { memberId: 'nell', isOfficer }, department, now };
    return listSpotActions(whole, viewer).map(({ name }) => name);
  }

  test("is empty for a member on someone else's spot", () => {
    expect(menuOf({ assigneeId: 'theo' })).toEqual([]);
  });

  test('offers a part to a member whom an overlap keeps from the whole', () => {
    expect(menuOf({ refusal: { code: 'overlapping_shift' } })).toEqual(['takePart']);
  });

  test('offers no part to a member who lacks the qualification', () => {
    expect(menuOf({ refusal: { code: 'missing_qualification' } })).toEqual([]);
  });

  test('offers no part of a spot that is too short to split', () => {
    expect(menuOf({ end: june(12, '08:30') })).toEqual([]);
  });

  test('loses Undo when its time is up', () => {
    const spot = { assigneeId: 'nell', releaseUntil: june(10, '12:00') };

    expect(menuOf(spot)).toEqual(['givePart', 'offerToOne', 'swap']);
  });

  test('leaves an officer only corrections once the shift has ended', () => {
    expect(menuOf({ assigneeId: 'theo' }, { isOfficer: true, now: dayHours.end })).toEqual([
      'correct',
    ]);
  });
});

test('on a 48-hour shift, a picked time lands on the day nearest the one shown', () => {
  const range = { start: june(12, '07:00'), end: june(14, '07:00') };

  expect(placeTime('01:00', june(13, '22:00'), range, ZONE)).toBe('2027-06-14T06:00:00.000Z');
});

test('when someone takes part of a gap, help goes on for the hours still open', () => {
  const noon = june(12, '12:00');
  const spots = [
    { id: 'morning', seatId: 'seat', ...dayHours, end: noon, assigneeId: 'wes' },
    { id: 'afternoon', seatId: 'seat', ...dayHours, start: noon, assigneeId: null },
  ];

  expect(followSpot({ id: 'morning', ...dayHours }, { spots }).id).toBe('afternoon');
});

test('a search ignores accents, apostrophes and the order of names', () => {
  const people = [{ displayName: 'José O’Neil' }, { displayName: 'Jose Ortiz' }];

  expect(searchByName(people, 'oneil JOSE')).toEqual([{ displayName: 'José O’Neil' }]);
});

test('an extension is dialled after a pause', () => {
  expect(dialLink('+1 (555) 010-0123 ext. 4')).toBe('tel:+15550100123,4');
});
