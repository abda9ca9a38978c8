import type { Member } from '@rigseat/domain/admin';

export function needsInvitation({ active, email, invitation }: Member): boolean {
  return active && email !== null && invitation === 'notInvited';
}
