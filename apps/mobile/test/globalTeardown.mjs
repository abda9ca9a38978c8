import { once } from 'node:events';

export default async function stopServers() {
  globalThis.servers.stdin.end();
  await once(globalThis.servers, 'exit');
}
