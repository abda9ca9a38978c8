import type { ParsedMail } from 'mailparser';

import type { Production } from '../bench/rig/production';
import { type DatabaseRelay, startDatabaseRelay } from '../test/databaseRelay';
import { listenForMail } from '../test/listenForMail';

const APPLICATION = 'rigseat_soak';

/** Two server processes, the relay to their database and their mail server, with the ways to break them. */
export type Site = {
  urls(): string[];
  /** The process that is never stopped, and so has to recover by itself. */
  steadyUrl: string;
  relay: DatabaseRelay;
  mails(): ParsedMail[];
  /** Stops the other process, starts it again, and returns how it ended. */
  restartOther(signal: NodeJS.Signals): Promise<number | null>;
  cutConnections(): Promise<void>;
  stopMail(): Promise<void>;
  startMail(): Promise<void>;
};

export async function startSite({ pool, startServer }: Production): Promise<Site> {
  const relay = await startDatabaseRelay(String(pool.options.connectionString));
  let smtp = await listenForMail();
  const inboxes = [smtp.mails];

  const settings = { DATABASE_URL: relay.url, SMTP_URL: smtp.url, PGAPPNAME: APPLICATION };
  const steady = await startServer(settings);
  let other = await startServer(settings);

  return {
    urls: () => [steady.url, other.url],
    steadyUrl: steady.url,
    relay,
    mails: () => inboxes.flat(),
    async restartOther(signal) {
      if (!other.child.kill(signal))
        throw new Error(`A server ended by itself:\n${other.output().slice(-2000)}`);
      const exitCode = await other.exitCode;
      other = await startServer(settings);
      return exitCode;
    },
    async cutConnections() {
      await pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = $1`,
        [APPLICATION],
      );
    },
    stopMail: () => smtp.close(),
    async startMail() {
      smtp = await listenForMail({ port: Number(new URL(smtp.url).port) });
      inboxes.push(smtp.mails);
    },
  };
}
