import type { ParsedMail } from 'mailparser';
import type { Pool } from 'pg';

import { groupBy } from '@rigseat/domain';

import type { Phone } from '../phones';
import { waitUntil } from '../waitUntil';
import {
  countWaitingDeliveries,
  listAlerts,
  listDueReminders,
  listHelpRequests,
  type RaisedAlert,
} from './alertQueries';
import { type Check, check } from './check';

// A mail's Date header is in whole seconds, and is written before the mail is sent.
const IN_FLIGHT_MS = 2000;

type Received = { mails: ParsedMail[]; phones: Map<string, Phone>; killTimes: number[] };

/** The jobs of a killed process are freed within two minutes, and failed ones wait out a back-off. */
export function waitForDeliveries(pool: Pool): Promise<void> {
  return waitUntil(async () => {
    const reminders = await listDueReminders(pool);
    return (
      reminders.every(({ wasRaised }) => wasRaised) && (await countWaitingDeliveries(pool)) === 0
    );
  }, 240);
}

export async function checkAlerts(
  pool: Pool,
  { mails, phones, killTimes }: Received,
): Promise<Check[]> {
  const alerts = await listAlerts(pool);
  const alertIds = new Set(alerts.map(({ id }) => id));
  const copies = groupBy(mails, ({ messageId = '' }) => messageId.slice(1, messageId.indexOf('@')));

  function wasPushed({ memberId, noticeId }: RaisedAlert): boolean {
    const { pushed = [], fetched = [] } = phones.get(memberId) ?? {};
    return pushed.includes(noticeId) || fetched.includes(noticeId);
  }

  function wasInFlightAtAKill({ date }: ParsedMail): boolean {
    return killTimes.some((time) => Math.abs(time - Number(date)) < IN_FLIGHT_MS);
  }

  const owed = alerts.filter(({ stayedTrue }) => stayedTrue);
  return [
    check(
      'Every reminder that fell due was raised',
      await listDueReminders(pool),
      (due) => due.wasRaised,
    ),
    check(
      'Every help request raised one alert for each recipient',
      await listHelpRequests(pool),
      (request) => request.alerts === request.recipients,
    ),
    ...['reminder', 'openSpot', 'helpRequest', 'tradeUpdate', 'scheduleChange'].flatMap((type) => {
      const ofType = owed.filter((alert) => alert.type === type);
      return [
        check(`Every ${type} that stayed true was mailed`, ofType, ({ id }) => copies.has(id)),
        check(`Every ${type} that stayed true reached its phone`, ofType, wasPushed),
      ];
    }),
    check("Every Message-ID is its alert's", [...copies.keys()], (id) => alertIds.has(id)),
    check('Only a mail in flight at a kill was repeated', [...copies.keys()], (id) =>
      (copies.get(id) ?? []).slice(0, -1).every(wasInFlightAtAKill),
    ),
    check(
      'No phone was pushed an alert twice',
      [...phones].map(([member, { pushed }]) => ({
        member,
        repeats: pushed.length - new Set(pushed).size,
      })),
      ({ repeats }) => repeats === 0,
    ),
  ];
}
