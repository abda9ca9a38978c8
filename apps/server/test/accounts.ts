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

/** Adds a member through the API, and returns them with their link's token. */
export async function anInvitee(admin, details = {}) {
  const member = { displayName: 'Nell Ortiz', email: 'nell@example.org', ...details };
  const { body } = await admin.post('/members', member).expect(200);
  return { ...body, token: await lastLinkToken(member.email) };
}

export function accept(token, password = 'a new password') {
  return aClient().post('/auth/invitation', { token, password });
}

/** Every row of every table, the jobs included, as one text. */
export async function dumpDatabase() {
  const { rows } = await world.services.pool.query(
    "select schema_to_xml(name, true, false, '') as dump from unnest('{public,graphile_worker}'::name[]) as name",
  );
  return rows.map(({ dump }) => dump).join();
}

export async function historyLines() {
  const { rows } = await world.services.pool.query('select summary from history order by id');
  return rows.map(({ summary }) => summary);
}
