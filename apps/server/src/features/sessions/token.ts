import { createSigner, createVerifier } from 'fast-jwt';

import { remember } from '@rigseat/domain';

type Claims = { sessionId: string; accountId: string; departmentIds: string[] };

const verifierFor = remember((key: string) => createVerifier({ key, algorithms: ['HS256'] }));

export function signToken(secret: string, claims: Claims): string {
  const sign = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  return sign({ sub: claims.accountId, sid: claims.sessionId, departments: claims.departmentIds });
}

/** The session that a token names, or null when we did not sign it. */
export function sessionIdOf(secret: string, token: string): string | null {
  const verify = verifierFor(secret);
  try {
    return verify(token).sid;
  } catch {
    return null;
  }
}
