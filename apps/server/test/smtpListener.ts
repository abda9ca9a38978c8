import { onTestFinished } from 'vitest';

import { listenForMail } from './listenForMail';

/** A mail server that closes when the test ends. */
export async function anSmtpListener() {
  const smtp = await listenForMail();
  onTestFinished(smtp.close);
  return smtp;
}
