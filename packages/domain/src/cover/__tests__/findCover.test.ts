import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aCandidate, aSpot, at, hours, someRules } from '../../../test/builders';
import { describePlan } from '../describePlan';
import { findCover } from '../findCover';

/** People are `{ name, holds, on }`: their qualifications, and their spot if they are on duty. */
function situationOf(gap, people) {
  const spots = people
    .filter(({ on }) => on)
    .map(({ name, on }) => aSpot({ id: name, assigneeId: name, ...on }));
  const members = people.map(({ name, holds }) =>
    aCandidate({
      id: name,
      displayName: name,
      qualifications: holds,
      heldSpots: spots.filter(({ id }) => id === name),
    }),
  );
  return {
    gap: aSpot({ id: 'gap', ...gap }),
    spots,
    members,
    rules: someRules(),
    now: at('06-12 05:30'),
  };
}

const medic = { label: 'Medic', requiredQuals: ['medic'] };
const emt = { label: 'EMT', requiredQuals: ['emt'] };

function plansForMedic(...people) {
  const situation = situationOf(medic, people);
  return findCover(situation).map((plan) => describePlan(plan, situation.members));
}

const juneAsEmt = { name: 'June Park', holds: ['emt', 'medic'], on: emt };
const wes = { name: 'Wes Harlan', holds: ['emt'] };

test("a medic in an EMT's seat moves up, and an EMT is called", () => {
  expect(plansForMedic(juneAsEmt, wes, { name: 'Dee Vance', holds: ['emt'] })).toEqual([
    'Move June from EMT to Medic; 2 members can take EMT.',
  ]);
});

test('two moves that need no call come before a call with no move', () => {
  const wesAtHome = { ...wes, on: { isHomeShift: true, required: false } };

  expect(plansForMedic(juneAsEmt, wesAtHome, { name: 'Cal Vance', holds: ['medic'] })).toEqual([
    'Move June from EMT to Medic and Wes from Home Shift to EMT; nobody need be called.',
    'Call someone in; 1 member can take Medic.',
  ]);
});

test('a move between stations names them', () => {
  expect(plansForMedic({ ...juneAsEmt, on: { ...emt, station: 'Station 2' } }, wes)).toEqual([
    'Move June from EMT at Station 2 to Medic at Station 1; 1 member can take EMT.',
  ]);
});

test('a member who shares a first name is named in full', () => {
  expect(plansForMedic(juneAsEmt, { name: 'June Holm', holds: ['emt'] })).toEqual([
    'Move June Park from EMT to Medic; 1 member can take EMT.',
  ]);
});

test("someone who is on duty for only some of the gap's hours is not moved", () => {
  expect(
    plansForMedic({ ...juneAsEmt, on: { ...emt, ...hours('06-12 07:00', '06-12 12:00') } }, wes),
  ).toEqual([]);
});

const KEYS = ['firefighter', 'emt', 'medic', 'engineer'];
const someSpot = fc.record({
  requiredQuals: fc.subarray(KEYS, { minLength: 1, maxLength: 1 }),
  required: fc.constantFrom(true, true, true, false),
  isHomeShift: fc.constantFrom(false, false, false, true),
});
const somePerson = fc.record({
  holds: fc.subarray(KEYS, { maxLength: 2 }),
  on: fc.option(someSpot),
});
const someDepartment = fc.record({
  gap: someSpot,
  people: fc
    .array(somePerson, { minLength: 4, maxLength: 9 })
    .map((people) => people.map((person, index) => ({ ...person, name: `p${index}` }))),
});

/** Every legal plan, found by trying each sequence of moves and with no help from the real rules. */
function bruteForce(people, empty, moved = []) {
  if (moved.length > 0 && !empty.required) return [{ moved, candidates: [] }];

  const able = people.filter(({ holds }) =>
    empty.requiredQuals.every((key) => holds.includes(key)),
  );
  const candidates = able.filter(({ on }) => !on).map(({ name }) => name);
  const movers = moved.length < 3 ? able.filter(({ name, on }) => on && !moved.includes(name)) : [];
  const longer = movers.flatMap(({ name, on }) => bruteForce(people, on, [...moved, name]));
  return candidates.length > 0 ? [{ moved, candidates }, ...longer] : longer;
}

function forSmallDepartments(check) {
  const property = fc.property(someDepartment, ({ gap, people }) => {
    const found = findCover(situationOf(gap, people)).map(({ moves, candidates }) => ({
      moved: moves.map(({ member }) => member.id),
      candidates: candidates.map(({ id }) => id),
    }));
    check(found, bruteForce(people, gap));
  });
  fc.assert(property, { seed: 530, numRuns: 2000 });
}

test('every plan that is found is legal', () => {
  forSmallDepartments((found, legal) => expect(legal).toEqual(expect.arrayContaining(found)));
});

test('whenever a plan exists, the first one found is as good as any', () => {
  const costOf = ({ moved, candidates }) =>
    (candidates.length > 0 ? 1000 : 0) + moved.length * 100 - candidates.length;

  forSmallDepartments((found, legal) => {
    expect(found[0] ? costOf(found[0]) : Infinity).toBe(Math.min(...legal.map(costOf)));
  });
});
