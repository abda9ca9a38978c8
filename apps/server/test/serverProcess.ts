import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

export type ServerProcess = {
  child: ChildProcess;
  exitCode: Promise<number | null>;
  /** All that it has printed. */
  output(): string;
  /** Its address, once it listens. Throws what it printed if it ends first. */
  listening(): Promise<string>;
};

/** Runs Node from the repository's root, as a server on loopback and, unless told, a free port. */
export function spawnServer(args: string[], settings: NodeJS.ProcessEnv): ServerProcess {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', TZ: 'UTC', ...settings };
  const child = spawn(process.execPath, args, { cwd: ROOT, env });
  const exitCode = once(child, 'close').then(([code]) => code);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  function listening(): Promise<string> {
    return new Promise((resolve, reject) => {
      function lookForPort(): void {
        const port = /listening on port (\d+)/.exec(output)?.[1];
        if (port) resolve(`http://127.0.0.1:${port}`);
        else child.stdout.once('data', lookForPort);
      }
      lookForPort();
      void exitCode.then(() => reject(new Error(`The server ended:\n${output}`)));
    });
  }
  return { child, exitCode, output: () => output, listening };
}
