import { afterAll, afterEach, beforeAll, beforeEach, expect, inject } from 'vitest';

import { setWorld, world } from './currentWorld';
import { startWorld } from './world';

beforeAll(async () => setWorld(await startWorld(inject('template'))));
beforeEach(() => world.reset());
afterEach(() => expect(world.takeLoggedErrors()).toEqual([]));
afterAll(() => world.stop());
