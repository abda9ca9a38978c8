import type { Tally } from '../crowd';
import type { FaultLog } from '../faults';
import { KINDS_OF_OPERATION } from '../operations';
import { type Check, check } from './check';

const QUICKLY_MS = 5000;

export function checkAnswers(
  { operations, accepted, statuses }: Tally,
  goal: number,
  log: FaultLog,
): Check[] {
  const kinds = [...new Set(accepted)];
  return [
    check(`At least ${goal} operations were answered`, [operations], (count) => count >= goal),
    check(
      'Every kind of operation succeeded',
      [kinds],
      ({ length }) => length === KINDS_OF_OPERATION,
    ),
    check('No call got a 500', statuses, (status) => status !== 500),
    check('No call was left hanging', statuses, (status) => status !== 'timed out'),
    check(
      'Without its database, a server answered 503 within 5 s',
      log.probesWhileAway,
      ({ status, milliseconds }) => status === 503 && milliseconds < QUICKLY_MS,
    ),
    check(
      'Both servers recovered within 5 s, without a restart',
      log.millisecondsToRecover,
      (milliseconds) => milliseconds < QUICKLY_MS,
    ),
    check('On SIGTERM a server finished its work', log.exitCodesOnSigterm, (code) => code === 0),
  ];
}
