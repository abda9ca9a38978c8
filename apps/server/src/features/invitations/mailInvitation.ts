import { idParamsSchema } from '@rigseat/domain';

import type { Services } from '../../services';
import { fingerprint, keyedHash } from '../auth/secrets';
import { findLiveInvitation, INVITATION_DAYS, storeTokenHash } from './queries';

export type InvitationServices = Pick<
  Services,
  'db' | 'clock' | 'mailer' | 'sessionSecret' | 'publicUrl'
>;

/** The token is worked out here from the id, so no job holds it and a retry mails the same link. */
export async function mailInvitation(
  { db, clock, mailer, sessionSecret, publicUrl }: InvitationServices,
  payload: unknown,
): Promise<void> {
  const { id } = idParamsSchema.parse(payload);
  const token = keyedHash(sessionSecret, `invitation ${id}`);
  await storeTokenHash(db, id, fingerprint(token));
  const invitation = await findLiveInvitation(db, fingerprint(token), clock.now());
  if (!invitation) return;

  const { email, displayName, departmentName, role } = invitation;
  const purpose =
    role === 'admin'
      ? 'as an admin, to keep its roster and schedule'
      : 'to see the schedule, sign up for shifts and trade them';
  await mailer.send({
    id,
    to: email,
    subject: `Join ${departmentName} on Rigseat`,
    paragraphs: [
      `Hello ${displayName},`,
      `${departmentName} has invited you to Rigseat ${purpose}.`,
      `The link works once, for ${INVITATION_DAYS} days.`,
    ],
    link: { label: 'Accept the invitation', url: `${publicUrl}/web/invitation?token=${token}` },
  });
}
