import { expect, test } from 'vitest';

import { aClient } from '../../../../test/harness';
import { routes } from '../../../routes';

async function readPaths() {
  return (await aClient().get('/openapi.json').expect(200)).body.paths;
}

test('the document describes every route', async () => {
  const operations = Object.values(await readPaths()).flatMap(Object.values);

  expect(operations.map(({ summary }) => summary).sort()).toEqual(
    routes.map(({ summary }) => summary).sort(),
  );
});

test('every route that takes a query has its parameters described', async () => {
  const operations = Object.values(await readPaths()).flatMap(Object.values);

  const described = operations.filter(({ parameters }) =>
    parameters?.some((each) => each.in === 'query'),
  );

  expect(described).toHaveLength(routes.filter(({ query }) => query).length);
});

test("the tracker's call is described with its key and the fields that a row needs", async () => {
  const { security, requestBody } = (await readPaths())['/tracker/certifications'].post;

  expect(security).toEqual([{ departmentKey: [] }]);
  expect(requestBody.content['application/json'].schema.properties.certifications).toMatchObject({
    maxItems: 5000,
    items: { required: ['email', 'qualification', 'expiresOn'] },
  });
});

test("a department's call is described with its id and the department header", async () => {
  const { parameters } = (await readPaths())['/members/{id}'].delete;

  expect(parameters).toMatchObject([
    { name: 'id', in: 'path', required: true },
    { name: 'X-Department-Id', in: 'header', required: false },
  ]);
});
