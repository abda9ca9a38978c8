import { expiresSoon } from '@rigseat/domain';
import type { Member } from '@rigseat/domain/admin';

type View = { label: string; holds: (member: Member, today: string) => boolean };

export const VIEWS = [
  { label: 'Everyone', holds: () => true },
  {
    label: 'Not joined yet',
    holds: ({ active, invitation }) => active && invitation !== 'accepted',
  },
  {
    label: 'Expiring or expired',
    holds: ({ active, qualifications, certifications }, today) =>
      active &&
      certifications.some(
        ({ qualification, expiresOn }) =>
          qualifications.includes(qualification) && expiresSoon(expiresOn, today),
      ),
  },
  { label: 'Inactive', holds: ({ active }) => !active },
] as const satisfies View[];

export type RosterFilter = { view: View; search: string; qualification: string | null };

/** So that "munoz" finds Muñoz, "odell" O’Dell and "5550101" 555-0101. */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replaceAll(/[\p{M}\p{P}]/gu, '')
    .toLowerCase();
}

export function filterRoster(
  members: Member[],
  { view, search, qualification }: RosterFilter,
  today: string,
): Member[] {
  const words = plain(search).split(' ');
  return members.filter((member) => {
    if (!view.holds(member, today)) return false;
    if (qualification && !member.qualifications.includes(qualification)) return false;

    const text = plain([member.displayName, member.email, member.phone, member.role].join(' '));
    return words.every((word) => text.includes(word));
  });
}
