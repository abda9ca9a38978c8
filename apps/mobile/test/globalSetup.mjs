import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

/** Starts the process that gives each test file a real server on a database of its own. */
export default async function startServers() {
  const servers = spawn(process.execPath, ['--import', 'tsx', 'test/serve.ts'], {
    cwd: fileURLToPath(new URL('../../server', import.meta.url)),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  globalThis.servers = servers;

  for await (const line of createInterface(servers.stdout)) {
    process.env.TEST_CONTROL_URL = line;
    return;
  }
  throw new Error('The test server did not start');
}
