import type { Role } from '../api/me';

/** An admin acts as an officer too. */
export function isOfficer(role: Role): boolean {
  return role !== 'member';
}
