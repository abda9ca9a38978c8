/** No key names the department, because switching to another loads the site afresh. */
export const queryKeys = {
  me: ['me'],
  invitation: (token: string) => ['invitation', token] as const,
  department: ['department'],
  stations: ['stations'],
  members: ['members'],
  removal: (memberId: string) => ['removal', memberId] as const,
  rosterPreview: (uploadId: string, corrections: object) =>
    ['rosterPreview', uploadId, corrections] as const,
  checklist: ['checklist'],
  trackerKeys: ['trackerKeys'],
  shifts: (month: string, station = '') => ['shifts', month, station] as const,
  laterShifts: (shiftId: string) => ['laterShifts', shiftId] as const,
  templates: ['templates'],
  planning: ['planning'],
  crewChoices: ['crewChoices'],
  latestPublication: ['latestPublication'],
  publication: (id: string) => ['publication', id] as const,
  report: (name: string, query: object) => ['report', name, query] as const,
} as const;
