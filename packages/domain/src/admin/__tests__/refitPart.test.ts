import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR, toInstant } from '../../time/instant';
import { refitPart } from '../shiftRules';

const between = (from, to) => ({ start: toInstant(from * HOUR), end: toInstant(to * HOUR) });
const someHours = (most) =>
  fc
    .uniqueArray(fc.nat(48), { minLength: 2, maxLength: most })
    .map((hours) => hours.sort((a, b) => a - b));

test('however a seat is split and its shift is changed, the parts cover it exactly once', () => {
  const coversOnce = fc.property(someHours(6), someHours(2), (edges, [from, to]) => {
    const before = between(edges[0], edges.at(-1));
    const after = between(from, to);

    const parts = edges
      .slice(1)
      .flatMap((edge, index) => refitPart(between(edges[index], edge), before, after) ?? []);

    const starts = parts.map(({ start }) => start);
    const ends = parts.map(({ end }) => end);
    expect([...starts, after.end]).toEqual([after.start, ...ends]);
  });

  fc.assert(coversOnce, { seed: 1, numRuns: 1000 });
});

test('a handover moves with a shift that goes to another day', () => {
  expect(refitPart(between(7, 13), between(7, 19), between(31, 43))).toEqual(between(31, 37));
});
