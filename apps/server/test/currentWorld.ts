import type { World } from './world';

/** The world of the test file that is running. */
export let world: World;

export function setWorld(next: World) {
  world = next;
}
