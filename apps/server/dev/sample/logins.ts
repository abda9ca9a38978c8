export const PASSWORD = 'cedar hollow 1';

export const LOGINS = {
  member: {
    email: 'nell@example.org',
    note: 'firefighter and EMT, on duty when the sample was loaded',
  },
  medic: { email: 'june@example.org', note: 'medic' },
  officer: { email: 'rosa@example.org', note: 'officer; the code is printed here' },
  admin: { email: 'dana@example.org', note: 'admin of both departments; the code is printed here' },
  uninvited: { email: 'sam@example.org', note: 'a suite account that nobody has invited' },
};
