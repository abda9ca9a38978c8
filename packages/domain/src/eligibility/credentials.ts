import type { Qualification } from '../api/department';
import { addDays } from '../time/calendar';

export type CertificationRecord = {
  qualification: string;
  expiresOn: string;
  source: 'manual' | 'tracker';
  withdrawnOn: string | null;
};

/** A member's best claim to a qualification: the one that they hold for it, and its last valid day. */
export type Credential = { name: string; validThrough: string };

// Both are dates, so that the better of two claims is always the later one.
const NEVER_EXPIRES = '9999-12-31';
export const NOT_ON_FILE = '0000-01-01';

function lastValidDay({ expiresOn, withdrawnOn }: CertificationRecord): string {
  return withdrawnOn !== null && withdrawnOn <= expiresOn ? addDays(withdrawnOn, -1) : expiresOn;
}

/** The expiry that counts: the latest, and only the tracker's once it has supplied one. */
export function expiryOf(key: string, certifications: CertificationRecord[]): string | null {
  const onFile = certifications.filter(({ qualification }) => qualification === key);
  const tracked = onFile.filter(({ source }) => source === 'tracker');
  return (tracked.length > 0 ? tracked : onFile).map(lastValidDay).sort().at(-1) ?? null;
}

/** The key itself and all that it covers, directly or through another. */
export function keysCoveredBy(key: string, qualifications: Qualification[]): Set<string> {
  const keys = new Set([key]);
  for (const reached of keys) {
    const covers = qualifications.find((each) => each.key === reached)?.covers ?? [];
    for (const covered of covers) keys.add(covered);
  }
  return keys;
}

export function credentialsOf(
  member: { qualifications: string[]; certifications: CertificationRecord[] },
  qualifications: Qualification[],
): Map<string, Credential> {
  const credentials = new Map<string, Credential>();
  for (const held of qualifications.filter(({ key }) => member.qualifications.includes(key))) {
    const withoutOne = held.needsCertification ? NOT_ON_FILE : NEVER_EXPIRES;
    const validThrough = expiryOf(held.key, member.certifications) ?? withoutOne;

    for (const key of keysCoveredBy(held.key, qualifications)) {
      const best = credentials.get(key);
      if (!best || validThrough > best.validThrough) {
        credentials.set(key, { name: held.name, validThrough });
      }
    }
  }
  return credentials;
}

export function qualificationName(key: string, qualifications: Qualification[]): string {
  return qualifications.find((each) => each.key === key)?.name ?? key;
}
