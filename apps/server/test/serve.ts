// Serves test worlds to the phone's tests, which run in other processes.
// It prints its control address, and cleans up when its standard input closes or it is interrupted.
//   POST /worlds                 starts a world, and answers { id, url }
//   POST /worlds/:id/:command    takes a list of arguments for a builder, or for a method or
//                                record of that world, and answers { result }
import express from 'express';
import { once } from 'node:events';

import { dropDatabase, prepareDatabase } from '../dev/databases';
import * as builders from './builders';
import { startWorld } from './world';

const testsEnded = Promise.race([
  once(process.stdin.resume(), 'close'),
  ...['SIGHUP', 'SIGINT', 'SIGTERM'].map((signal) => once(process, signal)),
]);

const template = `rigseat_test_${process.pid}`;
await prepareDatabase(template);

// Promises, so that a world that is still starting is stopped too.
const worlds = [];
const control = express().use(express.json());

control.post('/worlds', async (_request, response) => {
  const id = worlds.length;
  worlds.push(startWorld(template));
  response.json({ id, url: (await worlds[id]).url });
});

control.post('/worlds/:id/:command', async ({ params: { id, command }, body = [] }, response) => {
  response.json({ result: await run(await worlds[id], command, body) });
});

function run(world, command, args) {
  if (command in builders) return builders[command](world, ...args);
  return Array.isArray(world[command]) ? world[command] : world[command](...args);
}

const server = control.listen(0, '127.0.0.1');
await once(server, 'listening');
console.log(`http://127.0.0.1:${server.address().port}`);

await testsEnded;
server.close();
await Promise.all(worlds.map(async (world) => (await world).stop()));
await dropDatabase(template);
