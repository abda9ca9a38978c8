import { expect, test } from 'vitest';

import { anSmtpListener } from '../../../test/smtpListener';
import { createSmtpMailer } from '../smtpMailer';

async function sendThrough(smtpUrl, mail = {}) {
  const mailer = createSmtpMailer({
    smtpUrl,
    mailFrom: 'Rigseat <shifts@example.org>',
    publicUrl: 'https://rigseat.example.org',
  });
  await mailer.send({
    to: 'june@example.org',
    subject: 'Help needed',
    paragraphs: ['Medic'],
    ...mail,
  });
}

async function received(mail) {
  const { url, mails } = await anSmtpListener();
  await sendThrough(url, mail);
  return mails[0];
}

test('a mail server that offers no STARTTLS never sees the login', async () => {
  const logins = [];
  const { url } = await anSmtpListener({
    disabledCommands: ['STARTTLS'],
    onAuth({ username }, _session, answer) {
      logins.push(username);
      answer(null, { user: username });
    },
  });

  await expect(sendThrough(url.replace('//', '//shifts:secret@'))).rejects.toThrow('STARTTLS');

  expect(logins).toEqual([]);
});

test('a link is in both the text and the HTML', async () => {
  const mail = await received({ link: { label: 'Join', url: 'https://example.org/?a=1&b=2' } });

  expect(mail.text).toBe('Medic\n\nJoin: https://example.org/?a=1&b=2');
  expect(mail.html).toContain('<a href="https://example.org/?a=1&amp;b=2">Join</a>');
});

test("users' words stay text in the HTML", async () => {
  const mail = await received({ subject: '<b>Now</b>', paragraphs: ['<img src=x>\nFire & EMS'] });

  expect(mail.html).toContain(
    '<h2>&lt;b&gt;Now&lt;/b&gt;</h2>\n<p>&lt;img src=x&gt;<br>Fire &amp; EMS</p>',
  );
});

test('a line break in a subject adds no header', async () => {
  const mail = await received({ subject: 'Medic\r\nBcc: other@example.org' });

  expect(mail.subject).toBe('Medic Bcc: other@example.org');
});

test("a mail's id is its Message-ID", async () => {
  const mail = await received({ id: 'alert-1' });

  expect(mail.messageId).toBe('<alert-1@rigseat.example.org>');
});
