import { credentialsOf, fromWallClock } from '../src';

export const ZONE = 'America/Chicago';

/** `at('06-12 07:00')` is that time in 2027, on the department's wall. */
export function at(wallClock: string) {
  const [day, time] = wallClock.split(' ');
  return fromWallClock(`2027-${day}`, time, ZONE);
}

export const hours = (start: string, end: string) => ({ start: at(start), end: at(end) });

export function someRules({ changes = {}, ...settings } = {}) {
  const qualifications = ['Firefighter', 'EMT', 'Medic', 'Engineer'].map((name) => {
    const key = name.toLowerCase();
    return { key, name, covers: [], needsCertification: false, ...changes[key] };
  });
  return {
    timezone: ZONE,
    qualifications,
    maxConsecutiveHours: null,
    minRestHours: null,
    ...settings,
  };
}

export function aSpot(details = {}) {
  return {
    id: 'spot',
    seatId: 'seat',
    shiftId: 'day',
    shiftName: 'Day',
    station: 'Station 1',
    label: 'Crew',
    isHomeShift: false,
    required: true,
    requiredQuals: [],
    assigneeId: null,
    ...hours('06-12 07:00', '06-12 19:00'),
    ...details,
  };
}

export function aCandidate(
  { qualifications = [], certifications = [], ...details } = {},
  rules = someRules(),
) {
  return {
    id: 'june',
    displayName: 'June Park',
    active: true,
    credentials: credentialsOf({ qualifications, certifications }, rules.qualifications),
    heldSpots: [],
    busyElsewhere: [],
    ...details,
  };
}
