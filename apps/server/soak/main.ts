import { parseArgs } from 'node:util';

import { groupBy } from '@rigseat/domain';

import { type Production, withProduction } from '../bench/rig/production';
import { buildProduction } from '../test/productionBuild';
import { recordSeatEvents } from './checks/alertQueries';
import { checkAlerts, waitForDeliveries } from './checks/alerts';
import { checkAnswers } from './checks/answers';
import { type Check, hasPassed, printCheck } from './checks/check';
import { checkSchedule, recordSpots } from './checks/schedule';
import { checkWrites } from './checks/writes';
import { runCrowd, type Tally } from './crowd';
import { addDepartments } from './departments';
import { causeFaults } from './faults';
import { connectPhones } from './phones';
import { startSite } from './site';

const { values } = parseArgs({ options: { operations: { type: 'string', default: '20000' } } });
const goal = Number(values.operations);
if (!(goal >= 5000 && goal <= 50_000)) {
  console.error('Usage: npm run soak -- [--operations 5000..50000]');
  process.exit(1);
}

function countEach(items: unknown[]): string {
  return [...groupBy(items, String)]
    .map(([name, { length }]) => `${name}: ${length}`)
    .sort()
    .join(', ');
}

async function soak(production: Production): Promise<Check[]> {
  const { pool } = production;
  const departments = await addDepartments(production);
  await recordSpots(pool);
  await recordSeatEvents(pool);
  const site = await startSite(production);
  const phones = await connectPhones(site.steadyUrl, departments);

  const tally: Tally = { operations: 0, accepted: [], statuses: [], receipts: [] };
  const faultsEnded = new AbortController();
  const [log] = await Promise.all([
    causeFaults(site, tally, goal).finally(() => faultsEnded.abort()),
    runCrowd({ departments, urls: site.urls, goal, tally }, faultsEnded.signal),
  ]);
  console.log(`\n${tally.operations} operations. Accepted: ${countEach(tally.accepted)}`);
  console.log(`Answers to all calls: ${countEach(tally.statuses)}`);
  console.log(
    `Slowest 503: ${Math.max(...log.probesWhileAway.map((probe) => probe.milliseconds))} ms`,
  );
  console.log(`Slowest recovery: ${Math.max(...log.millisecondsToRecover)} ms`);

  console.log('\nWaiting for the last alerts to go out, which can take three minutes.');
  await waitForDeliveries(pool);
  const mails = site.mails();
  const repeats = mails.length - new Set(mails.map(({ messageId }) => messageId)).size;
  console.log(`${mails.length} mails, of which ${repeats} repeated an earlier one.\n`);

  return [
    await checkWrites(pool, tally),
    ...(await checkSchedule(pool)),
    ...(await checkAlerts(pool, { mails, phones, killTimes: log.killTimes })),
    ...checkAnswers(tally, goal, log),
  ];
}

buildProduction();
const checks = await withProduction({ name: 'soak', mostMinutes: 30 }, soak);
checks.forEach(printCheck);
process.exit(checks.every(hasPassed) ? 0 : 1);
