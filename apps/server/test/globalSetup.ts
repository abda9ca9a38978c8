import { dropDatabase, prepareDatabase } from '../dev/databases';

export default async function setUp(project) {
  const template = `rigseat_test_${process.pid}`;
  await prepareDatabase(template);
  project.provide('template', template);
  return () => dropDatabase(template);
}
