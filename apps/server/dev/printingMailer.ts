import type { Mailer } from '../src/mail/mailer';

export const printingMailer: Mailer = {
  async send({ to, subject, paragraphs, link }) {
    const lines = link ? [...paragraphs, link.url] : paragraphs;
    console.log([`Mail to ${to}: ${subject}`, ...lines].join('\n').replaceAll('\n', '\n    '));
  },
};
