import { setTimeout as wait } from 'node:timers/promises';

import { call, type Outcome } from './call';
import type { Site } from './site';
import { waitUntil } from './waitUntil';

const CALM_MS = 5000;
// Long enough for each process to give the other up for dead.
const OUTAGE_MS = 12_000;

type Probe = { status: Outcome<unknown>['status']; milliseconds: number };

export type FaultLog = {
  names: string[];
  /** When a server or the mail server was killed. */
  killTimes: number[];
  exitCodesOnSigterm: (number | null)[];
  probesWhileAway: Probe[];
  millisecondsToRecover: number[];
};

/** Goes through every fault in turn, at least once, until `isEnough`. */
export async function causeFaults(site: Site, isEnough: () => boolean): Promise<FaultLog> {
  const log: FaultLog = {
    names: [],
    killTimes: [],
    exitCodesOnSigterm: [],
    probesWhileAway: [],
    millisecondsToRecover: [],
  };

  async function probe(url: string): Promise<Probe> {
    const startedAt = Date.now();
    const { status } = await call(url, { path: '/health' });
    return { status, milliseconds: Date.now() - startedAt };
  }
  const probeBoth = () => Promise.all(site.urls.map(probe));

  async function takeDatabaseAway(takeAway: () => void): Promise<void> {
    takeAway();
    const probes = await Promise.all([probeBoth(), wait(OUTAGE_MS).then(probeBoth)]);
    log.probesWhileAway.push(...probes.flat());

    await site.relay.restore();
    const restoredAt = Date.now();
    await waitUntil(async () => (await probeBoth()).every(({ status }) => status === 200), 30);
    log.millisecondsToRecover.push(Date.now() - restoredAt);
  }

  const faults: Record<string, () => Promise<void>> = {
    async 'A server is killed'() {
      log.killTimes.push(Date.now());
      await site.restartOther('SIGKILL');
    },
    'The database cuts its connections': site.cutConnections,
    async 'The mail server stops'() {
      log.killTimes.push(Date.now());
      await site.stopMail();
      await wait(OUTAGE_MS);
      await site.startMail();
    },
    'The database refuses connections': () => takeDatabaseAway(site.relay.refuse),
    async 'A server gets SIGTERM'() {
      log.exitCodesOnSigterm.push(await site.restartOther('SIGTERM'));
    },
    'The database goes silent': () => takeDatabaseAway(site.relay.goSilent),
  };

  do {
    for (const [name, cause] of Object.entries(faults)) {
      await wait(CALM_MS);
      console.log(`${log.names.push(name)}. ${name}`);
      await cause();
    }
  } while (!isEnough());
  return log;
}
