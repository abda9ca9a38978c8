import type { Role } from '@rigseat/domain';

export const roleNames: Record<Role, string> = {
  member: 'Member',
  officer: 'Officer',
  admin: 'Admin',
};
