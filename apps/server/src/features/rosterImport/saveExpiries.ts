import { groupBy } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import {
  type Expiry,
  type ImportedMember,
  listCertifications,
  replaceCertifications,
} from './queries';

function cardOf({ memberId, qualification }: Expiry): string {
  return `${memberId} ${qualification}`;
}

/**
 * Replaces the typed dates of these qualifications, except where the tracker supplies one.
 * The matching is not a join, because just after a large import PostgreSQL plans that one row by row.
 */
export async function saveExpiries(tx: Tx, members: ImportedMember[]): Promise<void> {
  const cards = groupBy(await listCertifications(tx), cardOf);
  const oldIds: string[] = [];
  const expiries: Expiry[] = [];

  for (const { id: memberId, certifications } of members) {
    for (const certification of certifications) {
      const expiry = { memberId, ...certification };
      const onFile = cards.get(cardOf(expiry)) ?? [];
      if (onFile.some(({ source }) => source === 'tracker')) continue;
      oldIds.push(...onFile.map(({ id }) => id));
      expiries.push(expiry);
    }
  }
  await replaceCertifications(tx, oldIds, expiries);
}
