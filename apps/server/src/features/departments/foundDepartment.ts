import { alreadyJoined } from '@rigseat/domain/admin';

import type { Db } from '../../db/connect';
import { inTransaction } from '../../db/pipeline';
import { enterDepartment } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Services } from '../../services';
import { type InvitationServices, mailInvitation } from '../invitations/mailInvitation';
import { replaceInvitations, startInvitations } from '../invitations/queries';
import { insertMember } from '../members/queries';
import { findAdminOf, type FirstAdmin, insertDepartment } from './queries';
import type { Founding } from './readFounding';

/**
 * Creates a department and mails its first admin. If the mail fails, nothing is created.
 * Run again before that admin has joined, it only replaces their link.
 */
export function foundDepartment(
  services: InvitationServices & Pick<Services, 'pool'>,
  founding: Founding,
): Promise<{ isNew: boolean }> {
  return inTransaction(services.pool, async (transaction) => {
    const { db } = transaction;
    const known = await findAdminOf(db, founding.name, founding.adminEmail);
    const { departmentId, memberId } = known ?? (await insertWithAdmin(db, founding));

    const tx = await enterDepartment(transaction, services.clock, { departmentId });
    await replaceInvitations(tx, [memberId]);
    const [invitation] = await startInvitations(tx);
    if (!invitation) throw new Refused(alreadyJoined(founding.adminEmail));

    await mailInvitation({ ...services, db }, invitation).catch((error: Error) => {
      throw new Error(
        `The invitation could not be mailed (${error.message}), so nothing was changed: check SMTP_URL.`,
      );
    });
    return { isNew: !known };
  });
}

async function insertWithAdmin(
  db: Db,
  { name, timezone, adminName, adminEmail }: Founding,
): Promise<FirstAdmin> {
  const departmentId = await insertDepartment(db, { name, timezone });
  const memberId = await insertMember(db, {
    departmentId,
    displayName: adminName,
    email: adminEmail,
    role: 'admin',
  });
  return { departmentId, memberId };
}
