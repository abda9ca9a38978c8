import { formatDuration } from '../time/format';
import type { Reason } from './codes';

export function partsNotAllowed(): Reason {
  return { code: 'parts_not_allowed', message: 'Your department does not allow part shifts' };
}

export function partOutsideSpot(): Reason {
  return {
    code: 'part_outside_spot',
    message: 'Choose a start and a later end within this spot’s hours',
  };
}

export function partTooShort(shortest: number): Reason {
  const message = `A part, and what it leaves, must each last at least ${formatDuration(shortest)}`;
  return { code: 'part_too_short', message };
}
