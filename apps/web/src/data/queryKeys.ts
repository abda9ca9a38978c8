/** No key names the department, because switching to another loads the site afresh. */
export const queryKeys = {
  me: ['me'],
  invitation: (token: string) => ['invitation', token] as const,
  department: ['department'],
  stations: ['stations'],
  members: ['members'],
  removal: (memberId: string) => ['removal', memberId] as const,
  checklist: ['checklist'],
  trackerKeys: ['trackerKeys'],
} as const;
