import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';
import type { Mailer } from './mailer';
import { renderHtml, renderText } from './renderMail';

// nodemailer would wait up to ten minutes, and an officer may be waiting for a sign-in code.
const TIMEOUTS = {
  dnsTimeout: 5000,
  connectionTimeout: 8000,
  greetingTimeout: 8000,
  socketTimeout: 20_000,
};

export function createSmtpMailer(
  settings: Pick<Settings, 'smtpUrl' | 'mailFrom' | 'publicUrl'>,
): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    // A help request is a mail to each member, and a new connection costs more than its mail.
    pool: true,
    // Without this, a login goes in the clear to a server that does not offer STARTTLS.
    ...(new URL(settings.smtpUrl).username && { requireTLS: true }),
    ...TIMEOUTS,
  });
  const { hostname } = new URL(settings.publicUrl);
  return {
    async send(mail) {
      await transport.sendMail({
        from: settings.mailFrom,
        to: mail.to,
        subject: mail.subject,
        text: renderText(mail),
        html: renderHtml(mail),
        messageId: mail.id && `<${mail.id}@${hostname}>`,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
