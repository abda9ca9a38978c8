import { addTime, DAY, type Sync, timeBetween } from '@rigseat/domain';

import { inDepartment, type Tx } from '../../db/transaction';
import type { Services } from '../../services';
import { planReminders } from '../reminders/planReminders';
import type { Session } from '../sessions/queries';
import { listUnreadSince } from './deliveryQueries';
import { keepDeliverable } from './keepDeliverable';
import { toNotice } from './toNotice';

const RECENT = DAY;
const MOST_ALERTS = 20;
// Android keeps no more scheduled notifications than this.
const MOST_REMINDERS = 50;

export async function readSync(services: Services, session: Session): Promise<Sync> {
  const alerts: Sync['alerts'] = [];
  const reminders: Sync['reminders'] = [];
  for (const membership of session.memberships) {
    await inDepartment(services, membership, async (tx) => {
      alerts.push(...(await listMissedAlerts(tx, membership.memberId)));
      reminders.push(...(await listComingReminders(tx, membership.memberId)));
    });
  }
  return {
    alerts: alerts.sort((a, b) => timeBetween(a.createdAt, b.createdAt)).slice(0, MOST_ALERTS),
    reminders: reminders.sort((a, b) => timeBetween(b.at, a.at)).slice(0, MOST_REMINDERS),
  };
}

async function listMissedAlerts(tx: Tx, memberId: string): Promise<Sync['alerts']> {
  const unread = await listUnreadSince(tx, memberId, addTime(tx.now, -RECENT));
  const alerts = await keepDeliverable(tx, unread, 'Push');
  return alerts.map((alert) => ({
    ...toNotice(alert, tx.department.id),
    createdAt: alert.createdAt,
  }));
}

async function listComingReminders(tx: Tx, memberId: string): Promise<Sync['reminders']> {
  const reminders = await planReminders(tx, [memberId]);
  return reminders
    .filter(({ at, goesByPush }) => goesByPush && at > tx.now)
    .map(({ at, alert: { eventKey, title, body, shiftId } }) => ({
      id: eventKey,
      title,
      body,
      departmentId: tx.department.id,
      shiftId,
      at,
    }));
}
