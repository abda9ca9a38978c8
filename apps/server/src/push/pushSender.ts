import type { PushMessage } from '@rigseat/domain';

export type Push = { accountId: string; message: PushMessage };

export type PushSender = {
  /** Sends each message to every phone that is registered to its account. */
  send(pushes: Push[]): Promise<void>;
};
