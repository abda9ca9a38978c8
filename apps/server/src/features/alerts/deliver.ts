// The two jobs that sendAlerts enqueues. Neither holds a transaction open while it sends.
import { z } from 'zod';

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
  const pushes = alerts.flatMap((alert) => {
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

    // The mark stops a repeat when the job's end goes unrecorded. Throwing here would cause one.
    await markMailed(services.db, alert.id, services.clock.now()).catch((error: unknown) =>
      services.logger.warn({ err: error }, 'A sent mail could not be marked'),
    );
  }
}

function closingWords({ accountId, type }: Delivery): string {
  if (!accountId) return 'To answer, contact an officer or accept your invitation to Rigseat.';
  return type === 'reminder' || type === 'openSpot'
    ? 'You can switch these e-mails off in the Rigseat app, under Settings.'
    : 'Open the Rigseat app to see more.';
}
