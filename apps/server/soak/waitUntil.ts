import { setTimeout as wait } from 'node:timers/promises';

/** Gives up quietly: a check then says what was still wrong. */
export async function waitUntil(
  isDone: () => boolean | Promise<boolean>,
  mostSeconds: number,
): Promise<void> {
  const deadline = Date.now() + mostSeconds * 1000;
  while (Date.now() < deadline && !(await isDone())) await wait(250);
}
