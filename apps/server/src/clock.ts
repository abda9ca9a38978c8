import { type Instant, toInstant } from '@rigseat/domain';

export type Clock = { now(): Instant };

export const systemClock: Clock = { now: () => toInstant(Date.now()) };
