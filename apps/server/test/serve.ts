// Serves test worlds to the phone's tests, which run in other processes.
// It prints its control address, and cleans up when its standard input closes.
//   POST /worlds                 starts a world, and answers { id, url }
//   POST /worlds/:id/:command    takes a list of arguments for a builder, or for a method or
//                                record of that world, and answers { result }
import express from 'express';

import { dropDatabase, prepareDatabase } from '../dev/databases';
import * as builders from './builders';
import { startWorld } from './world';

const template = `rigseat_test_${process.pid}`;
await prepareDatabase(template);

const worlds = new Map();
const control = express().use(express.json());

control.post('/worlds', async (_request, response) => {
  const world = await startWorld(template);
  const id = new URL(world.url).port;
  worlds.set(id, world);
  response.json({ id, url: world.url });
});

control.post('/worlds/:id/:command', async ({ params: { id, command }, body = [] }, response) => {
  const world = worlds.get(id);
  if (command === 'stop') worlds.delete(id);
  response.json({ result: await run(world, command, body) });
});

function run(world, command, args) {
  if (command in builders) return builders[command](world, ...args);
  return Array.isArray(world[command]) ? world[command] : world[command](...args);
}

const server = control.listen(0, '127.0.0.1', () => {
  console.log(`http://127.0.0.1:${server.address().port}`);
});

process.stdin.resume().on('close', async () => {
  await Promise.all([...worlds.values()].map((world) => world.stop()));
  await dropDatabase(template);
  process.exit();
});
