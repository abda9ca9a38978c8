import { listOf } from '../wording';
import type { Reason } from './codes';
import { faultyField } from './general';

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

export function addressTaken(): Reason {
  return faultyField('email', 'Another member has this address');
}

export function suppliedByTracker(field: string, name: string): Reason {
  return faultyField(
    field,
    `The certification tracker supplies the ${name} date. Change it there.`,
  );
}

export function nameTaken(thing: 'station' | 'qualification'): Reason {
  return faultyField('name', `Another ${thing} has this name`);
}

export function stationNameUsedBefore(): Reason {
  return faultyField('name', 'Another station has this name, or had it before it was removed');
}

export function alreadyCovers(higher: string, lower: string): Reason {
  return faultyField('covers', `${higher} already covers ${lower}`);
}

export function noSuchQualification(field: string, key: string): Reason {
  return faultyField(field, `This department has no qualification “${key}”`);
}
