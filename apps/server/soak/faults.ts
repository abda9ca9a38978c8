import { setTimeout as wait } from 'node:timers/promises';

import { call, type Outcome } from './call';
import type { Tally } from './crowd';
import type { Site } from './site';
import { waitUntil } from './waitUntil';

const OPERATIONS_PER_PASS = 7000;
const CALM_MS = 3000;
// Long enough for each process to give the other up for dead.
const OUTAGE_MS = 12_000;

type Probe = { status: Outcome<unknown>['status']; milliseconds: number };

export type FaultLog = {
  /** When a server or the mail server was killed. */
  killTimes: number[];
  exitCodesOnSigterm: (number | null)[];
  probesWhileAway: Probe[];
  millisecondsToRecover: number[];
};

/** Spreads the faults over `goal` operations, and returns when those have been done. */
export async function causeFaults(site: Site, tally: Tally, goal: number): Promise<FaultLog> {
  const log: FaultLog = {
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
  const probeBoth = () => Promise.all(site.urls().map(probe));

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
    async 'a server is killed'() {
      log.killTimes.push(Date.now());
      await site.restartOther('SIGKILL');
    },
    'the database cuts its connections': site.cutConnections,
    async 'the mail server stops'() {
      log.killTimes.push(Date.now());
      await site.stopMail();
      await wait(OUTAGE_MS);
      await site.startMail();
    },
    'the database refuses connections': () => takeDatabaseAway(site.relay.refuse),
    async 'a server gets SIGTERM'() {
      log.exitCodesOnSigterm.push(await site.restartOther('SIGTERM'));
    },
    'the database goes silent': () => takeDatabaseAway(site.relay.goSilent),
  };

  const passes = Math.ceil(goal / OPERATIONS_PER_PASS);
  const plan = Array.from({ length: passes }, () => Object.entries(faults)).flat();
  const letOperationsPass = (count: number) => waitUntil(() => tally.operations >= count, 120);
  for (const [index, [name, cause]] of plan.entries()) {
    await Promise.all([wait(CALM_MS), letOperationsPass((goal * (index + 0.5)) / plan.length)]);
    console.log(`After ${tally.operations} operations: ${name}`);
    await cause();
  }
  await letOperationsPass(goal);
  return log;
}
