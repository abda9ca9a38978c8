import { isOfficer, type Me, type Membership } from '@rigseat/domain';

const STORAGE_KEY = 'rigseat.department';

// Read once, so that a switch in another tab never changes the department under an open form.
const chosenId = localStorage.getItem(STORAGE_KEY);

/** The website is for officers and admins. Members use the phone app. */
export function officerMemberships(me: Me): Membership[] {
  return me.memberships.filter(({ role }) => isOfficer(role));
}

export function chosenMembership(me: Me): Membership | undefined {
  const memberships = officerMemberships(me);
  return memberships.find(({ departmentId }) => departmentId === chosenId) ?? memberships[0];
}

/** Loads the site afresh, which leaves nothing of one department on another's pages. */
export function switchDepartment(departmentId: string): void {
  localStorage.setItem(STORAGE_KEY, departmentId);
  window.location.assign('/web/');
}
