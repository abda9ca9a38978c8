import { beforeAll, beforeEach, expect, test } from 'vitest';

import { aDepartment, world } from '../../../test/harness';
import { ACCESS } from './accessTable';
import { samplesFor } from './samples';
import { saveRows } from './savedRows';
import { aFullDepartment } from './scene';
import { headersOf, ROUTE_NAMES, send } from './send';

let callers, samples, restoreRows;

beforeAll(async () => {
  const scene = await aFullDepartment();
  callers = { ...scene, nobody: {}, stranger: await (await aDepartment()).admin() };
  samples = samplesFor(scene);
  restoreRows = await saveRows();
});
beforeEach(() => restoreRows());

function sendAs(caller, name) {
  return send(name, { ...samples[name], headers: headersOf(caller) });
}

/** Every row that has the member's department id, as text. */
async function readDepartmentsRows() {
  const { rows } = await world.services.pool.query(
    `select query_to_xml(format('select * from %I t where department_id = %L order by t::text', table_name, $1::text), true, false, '') as xml
     from information_schema.columns
     where table_schema = 'public' and column_name = 'department_id' order by table_name`,
    [callers.member.departmentId],
  );
  return rows.map(({ xml }) => xml).join();
}

const STRANGERS_ROUTES = ACCESS.filter(
  ([name, { nobody }]) => nobody === 401 && name !== 'POST /auth/logout',
).map(([name]) => name);

test('the table has one row for each route', () => {
  expect(ACCESS.map(([name]) => name).sort()).toEqual(ROUTE_NAMES.toSorted());
});

test.each(ACCESS)('%s lets in only those whom the table names', async (name, expected) => {
  const statuses = {};
  for (const caller of Object.keys(expected)) {
    const { status, ok } = await sendAs(callers[caller], name);
    statuses[caller] = status;
    if (ok && !name.startsWith('GET')) await restoreRows();
  }

  expect(statuses).toEqual(expected);
});

test("no call by another department's admin changes a row of this one", async () => {
  const before = await readDepartmentsRows();

  for (const name of STRANGERS_ROUTES) await sendAs(callers.stranger, name);
  await world.runJobs();

  expect(before).toContain('Boathouse');
  expect(await readDepartmentsRows()).toBe(before);
});

test("no answer to another department's admin holds an id of this one", async () => {
  const ids = new Set((await readDepartmentsRows()).match(/[\da-f-]{36}/g));

  let answers = '';
  for (const name of STRANGERS_ROUTES) answers += (await sendAs(callers.stranger, name)).text;

  expect(answers).toContain(callers.stranger.id);
  expect([...ids].filter((id) => answers.includes(id))).toEqual([]);
});

test("another department's admin who names this one in the header is not signed in", async () => {
  const { stranger, member } = callers;

  const response = await sendAs({ ...stranger, departmentId: member.departmentId }, 'GET /members');

  expect(response.status).toBe(401);
});
