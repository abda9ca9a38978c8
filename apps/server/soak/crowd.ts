import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';

import { isOfficer, type ShiftDetail } from '@rigseat/domain';

import { randomFrom } from '../bench/seed/random';
import type { Person } from '../bench/seed/signIn';
import { systemClock } from '../src/clock';
import { call, type Call, type Outcome } from './call';
import { DAYS, type Department } from './departments';
import { type Answer, type Operation, readsIn, writesIn } from './operations';

const GROUPS = 8;
const AT_ONCE = 3;
const SHARE_OF_READS = 0.1;

/** Something that the server acknowledged between these two times. */
type Receipt = { fact: string; from: number; to: number };

export type Tally = {
  /** Those that the server accepted or refused. One that a fault cut off does not count. */
  operations: number;
  accepted: string[];
  statuses: Outcome<unknown>['status'][];
  receipts: Receipt[];
};

type Crowd = { departments: Department[]; urls(): string[]; goal: number; tally: Tally };

const random = randomFrom(2027);

function pick<Item>(items: Item[] = []): Item {
  const item = items[random.below(items.length)];
  if (item === undefined) throw new Error('There is nothing to choose from');
  return item;
}

function chooseOperation(department: Department, shift: ShiftDetail, member: Person): Operation {
  const spots = [shift, ...shift.homeShifts].flatMap((each) => each.spots);
  const spot = pick(spots);
  const setting = {
    spot,
    other: pick(spots),
    member,
    officer: pick(department.people.filter(({ role }) => isOfficer(role))),
    holder: department.personWith(spot.assigneeId ?? member.id),
    picker: department.personWith(spot.offer?.toMemberId ?? member.id),
    reason: randomUUID(),
    now: systemClock.now(),
  };
  return pick(random.chance(SHARE_OF_READS) ? readsIn(setting) : writesIn(setting));
}

async function callEitherServer<Body>(
  { urls, tally }: Crowd,
  request: Call,
): Promise<Outcome<Body>> {
  const outcome = await call<Body>(pick(urls()), request);
  tally.statuses.push(outcome.status);
  if (!wasDecided(outcome)) await wait(100);
  return outcome;
}

function wasDecided({ status }: Outcome<unknown>): boolean {
  return typeof status === 'number' && status < 500;
}

/** Two members look at one shift, then they and its crew all act on what they saw, at once. */
async function playRound(crowd: Crowd): Promise<void> {
  const { tally } = crowd;
  const department = pick(crowd.departments);
  const { departmentId } = department;
  const members = [pick(department.people), pick(department.people)];
  // Everyone works on one day, so that they collide, and then leaves it, so that its last alerts stay true.
  const day = Math.min(Math.floor((tally.operations / crowd.goal) * DAYS), DAYS - 1);

  const from = Date.now();
  const path = `/shifts/${pick(department.shiftIdsByDay[day])}`;
  const look = { token: pick(members).token, departmentId, path };
  const { body: shift } = await callEitherServer<ShiftDetail>(crowd, look);
  if (!shift) return;

  async function perform({ name, by, leaves, ...request }: Operation): Promise<void> {
    const outcome = await callEitherServer<Answer>(crowd, {
      ...request,
      token: by.token,
      departmentId,
    });
    if (wasDecided(outcome)) tally.operations += 1;
    if (!outcome.body) return;
    tally.accepted.push(name);
    for (const fact of leaves?.(outcome.body) ?? [])
      tally.receipts.push({ fact, from, to: Date.now() });
  }
  await Promise.all(
    Array.from({ length: AT_ONCE }, () =>
      perform(chooseOperation(department, shift, pick(members))),
    ),
  );
}

export async function runCrowd(crowd: Crowd, signal: AbortSignal): Promise<void> {
  async function keepPlaying(): Promise<void> {
    while (!signal.aborted) await playRound(crowd);
  }
  await Promise.all(Array.from({ length: GROUPS }, keepPlaying));
}
