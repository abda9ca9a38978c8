import { jwtVerify, SignJWT } from 'jose';

type Claims = { sessionId: string; accountId: string; departmentIds: string[] };

export function signToken(secret: string, claims: Claims): Promise<string> {
  return new SignJWT({ sid: claims.sessionId, departments: claims.departmentIds })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.accountId)
    .sign(Buffer.from(secret));
}

/** The session that a token names, or null when we did not sign it. */
export async function sessionIdOf(secret: string, token: string): Promise<string | null> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, Buffer.from(secret), {
      algorithms: ['HS256'],
    });
    return payload.sid;
  } catch {
    return null;
  }
}
