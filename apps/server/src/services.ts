import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { Db } from './db/connect';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/pushSender';

/** Everything that an entry point chooses and hands to the server. */
export type Services = {
  db: Db;
  pool: Pool;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  logger: Logger;
  sessionSecret: string;
  /** Where people reach this server, with no closing slash. Mailed links start with it. */
  publicUrl: string;
  /** How many proxies stand in front. Rate limits need it to find the caller's own address. */
  trustProxy?: number;
};
