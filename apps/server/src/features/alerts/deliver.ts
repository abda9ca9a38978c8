// The two jobs that emptyOutbox enqueues. Neither holds a transaction open while it sends.
import { setTimeout as wait } from 'node:timers/promises';
import { z } from 'zod';

import { isUnreachable } from '../../db/isUnreachable';
import { inDepartment } from '../../db/transaction';
import type { Services } from '../../services';
import { type Delivery, listToMail, listToPush, markMailed } from './deliveryQueries';
import { keepDeliverable } from './keepDeliverable';
import { toNotice } from './toNotice';

const jobSchema = z.object({ departmentId: z.string(), alertIds: z.array(z.string()) });

export async function pushAlerts(services: Services, payload: unknown): Promise<void> {
  const job = jobSchema.parse(payload);
  const alerts = await inDepartment(services, job, async (tx) =>
    keepDeliverable(tx, await listToPush(tx, job.alertIds), 'Push'),
  );
  // Oldest first, so that a phone shows the latest news on top.
  const pushes = alerts.toReversed().flatMap((alert) => {
    const message = { kind: 'alert' as const, notice: toNotice(alert, job.departmentId) };
    return alert.accountId ? { accountId: alert.accountId, message } : [];
  });
  if (pushes.length > 0) await services.pushSender.send(pushes);
}

export async function mailAlerts(services: Services, payload: unknown): Promise<void> {
  const job = jobSchema.parse(payload);
  const { department, alerts } = await inDepartment(services, job, async (tx) => ({
    department: tx.department,
    alerts: await keepDeliverable(tx, await listToMail(tx, job.alertIds), 'Email'),
  }));

  for (const alert of alerts) {
    if (!alert.email) continue;
    const paragraphs = [alert.body, `Sent for ${department.name}. ${closingWords(alert)}`];
    await services.mailer.send({ id: alert.id, to: alert.email, subject: alert.title, paragraphs });
    await recordMailed(services, alert.id);
  }
}

/** Waits out a database outage, because a job that fails now would send its mail again. */
async function recordMailed({ db, clock }: Services, alertId: string): Promise<void> {
  for (;;) {
    try {
      return await markMailed(db, alertId, clock.now());
    } catch (error) {
      if (!isUnreachable(error)) throw error;
      await wait(500);
    }
  }
}

function closingWords({ accountId, type }: Delivery): string {
  if (!accountId) return 'To answer, contact an officer or accept your invitation to Rigseat.';
  return type === 'reminder' || type === 'openSpot'
    ? 'You can switch these e-mails off in the Rigseat app, under Settings.'
    : 'Open the Rigseat app to see more.';
}
