import type { PushMessage } from '@rigseat/domain';

export type PushSender = {
  /** Sends each message to every phone that is registered to its account. */
  send(pushes: { accountId: string; message: PushMessage }[]): Promise<void>;
};
