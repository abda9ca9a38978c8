import fc from 'fast-check';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import { routes } from '../../routes';
import { samplesFor } from './samples';
import { saveRows } from './savedRows';
import { aFullDepartment } from './scene';
import { headersOf, nameOf, send } from './send';
import { someFault, spoil } from './spoil';

// For a longer search: FAULTS_PER_VALUE=200 npx vitest run badInput
const FAULTS_PER_VALUE = Number(process.env.FAULTS_PER_VALUE ?? 2);

const HTTP_HEADERS = {
  'Content-Type': 'application/json; charset=utf-8',
  'Content-Encoding': 'identity',
  'If-None-Match': '"a version"',
  Cookie: 'rigseat_session=none',
};

let scene, samples, wrongIds, restoreRows;

beforeAll(async () => {
  const scenes = [await aFullDepartment(), await aFullDepartment()];
  [scene] = scenes;
  samples = samplesFor(scene);
  wrongIds = scenes.flatMap(Object.values).flatMap(({ id }) => id ?? []);
  restoreRows = await saveRows();
});
beforeEach(() => restoreRows());

function aValidRequest(name, access) {
  const { member, trackerKey } = scene;
  const caller = access === 'tracker' ? { ...member, token: trackerKey.key } : scene[access];
  return { ...samples[name], headers: { ...HTTP_HEADERS, ...headersOf(caller ?? member) } };
}

async function statusOf(name, request) {
  const { status, ok } = await send(name, request);
  if (ok && !name.startsWith('GET')) await restoreRows();
  return status;
}

test.each(routes.map((route, index) => [nameOf(route), route.access, index]))(
  'no bad value in a valid %s causes a 500',
  async (name, access, seed) => {
    const request = aValidRequest(name, access);
    const { fault, classics } = someFault(request, wrongIds);
    expect(await statusOf(name, request)).toBeLessThan(300);

    const property = fc.asyncProperty(fault, async (chosen) => {
      expect(await statusOf(name, spoil(request, chosen))).toBeLessThan(500);
    });

    await fc.assert(property, {
      seed,
      examples: classics.map((classic) => [classic]),
      numRuns: classics.length * (1 + FAULTS_PER_VALUE) + 1,
      unbiased: true,
      endOnFailure: true,
    });
  },
);
