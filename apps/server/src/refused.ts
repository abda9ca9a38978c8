import type { Reason } from '@rigseat/domain';

/** Thrown by an action that says no. It rolls the transaction back and becomes the answer. */
export class Refused extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(reason.message);
    this.reason = reason;
  }
}
