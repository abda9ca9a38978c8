import { aClient, world } from './harness';

export function logIn({ email, password }, headers = {}) {
  return aClient(headers).post('/auth/login', { email, password });
}

export function withToken(token) {
  return aClient({ Authorization: `Bearer ${token}` });
}

export function lastCode() {
  return /\d{6}/.exec(world.mails.at(-1).paragraphs[0])[0];
}

/** Sends the mail that is waiting, and reads the token of the last link to this address. */
export async function lastLinkToken(email) {
  await world.runJobs();
  const mail = world.mails.findLast(({ to }) => to === email);
  return new URL(mail.link.url).searchParams.get('token');
}
