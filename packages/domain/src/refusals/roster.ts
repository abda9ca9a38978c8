import { listOf } from '../wording';
import type { Reason } from './codes';

export function alreadyJoined(name: string): Reason {
  return { code: 'already_joined', message: `${name} has already joined this department` };
}

export function noAddress(name: string): Reason {
  return { code: 'no_address', message: `${name} has no e-mail address` };
}

export function lastAdmin(): Reason {
  return { code: 'last_admin', message: 'The department must keep one admin who can sign in' };
}

export function stillInUse(name: string, uses: string[]): Reason {
  return { code: 'still_in_use', message: `${name} is still used by ${listOf(uses)}` };
}

export function listFull(most: number, things: string): Reason {
  return { code: 'list_full', message: `A department can have at most ${most} ${things}` };
}
