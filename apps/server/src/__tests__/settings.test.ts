import { expect, test } from 'vitest';

import { readSettings } from '../settings';

const environment = {
  DATABASE_URL: 'postgres://localhost/rigseat',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Rigseat <shifts@example.org>',
  SESSION_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://rigseat.example.org/',
};

test('every setting that is missing or empty is named', () => {
  expect(() => readSettings({ MAIL_FROM: 'shifts@example.org', SMTP_URL: '' })).toThrow(
    'These settings are missing: DATABASE_URL, SMTP_URL, SESSION_SECRET, PUBLIC_URL.',
  );
});

test.each([
  [{ SESSION_SECRET: 'short' }, 'SESSION_SECRET must be at least 32 characters.'],
  [{ SMTP_URL: 'localhost:25' }, 'SMTP_URL must start with smtp:// or smtps://.'],
  [{ PUBLIC_URL: 'example.org' }, 'PUBLIC_URL must start with https:// or http://.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be a whole number from 0 to 10.'],
])('%j is refused', (fault, message) => {
  expect(() => readSettings({ ...environment, ...fault })).toThrow(message);
});

test('the port is 4000 and no proxy is trusted, unless they are set', () => {
  expect(readSettings({ ...environment, PORT: '' })).toMatchObject({ port: 4000, trustProxy: 0 });
});

test('the public address loses its closing slash', () => {
  expect(readSettings(environment).publicUrl).toBe('https://rigseat.example.org');
});
