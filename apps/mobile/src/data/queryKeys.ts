/** Whatever a change to the schedule can alter sits under `schedule`, and is refreshed with it. */
export const queryKeys = {
  me: ['me'],
  department: ['department'],
  schedule: ['schedule'],
  stations: ['schedule', 'stations'],
  months: ['schedule', 'month'],
  month: (month: string, station: string | null) => ['schedule', 'month', month, station] as const,
  shifts: ['schedule', 'shift'],
  shift: (shiftId: string) => ['schedule', 'shift', shiftId] as const,
} as const;
