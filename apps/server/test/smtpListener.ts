import { onTestFinished } from 'vitest';

import { listenForMail } from './listenForMail';

/** A mail server that closes when the test ends. */
export async function anSmtpListener(options = {}) {
  const smtp = await listenForMail(options);
  onTestFinished(smtp.close);
  return smtp;
}
