import type { Request } from 'express';

import { readSessionCookie } from './sessionCookie';

export function readToken(request: Request): string {
  const bearer = /^Bearer (.+)$/i.exec(request.get('authorization') ?? '')?.[1];
  return bearer ?? readSessionCookie(request);
}
