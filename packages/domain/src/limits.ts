export const LIMITS = {
  nameLength: 100,
  messageLength: 500,
  notesLength: 2000,
  callCount: 99,
  shortestPassword: 10,
  longestPassword: 200,
  shiftDays: 7,
  spotsPerShift: 50,
  publishDays: 400,
  qualifications: 100,
} as const;
