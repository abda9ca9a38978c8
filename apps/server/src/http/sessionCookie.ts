import type { CookieOptions, Request, Response } from 'express';

import { notFromWebsite } from '@rigseat/domain';
import { WEBSITE_HEADER } from '@rigseat/domain/admin';

import { LONGEST_IDLE } from '../features/sessions/authenticate';
import { Refused } from '../refused';

const COOKIE = 'rigseat_session';

function optionsFor(publicUrl: string): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: new URL(publicUrl).protocol === 'https:' };
}

export function setSessionCookie(response: Response, publicUrl: string, token: string): void {
  response.cookie(COOKIE, token, { ...optionsFor(publicUrl), maxAge: LONGEST_IDLE });
}

export function clearSessionCookie(response: Response, publicUrl: string): void {
  response.clearCookie(COOKIE, optionsFor(publicUrl));
}

/** SameSite lets a neighbouring subdomain through. No other origin can send a header of our own. */
export function requireWebsite(request: Request): void {
  if (request.get(WEBSITE_HEADER) === undefined) throw new Refused(notFromWebsite());
}

export function readSessionCookie(request: Request): string {
  const token: unknown = request.cookies[COOKIE];
  if (typeof token !== 'string') return '';
  if (request.method !== 'GET') requireWebsite(request);
  return token;
}
