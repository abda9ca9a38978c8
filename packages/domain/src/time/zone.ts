import { DateTime } from 'luxon';

import { remember } from '../remember';
import { addDays, addMonths } from './calendar';
import type { Hours } from './hours';
import { type Instant, toInstant } from './instant';

/** What a calendar (`YYYY-MM-DD`) and a clock (`HH:mm`) on the station's wall show. */
export type WallClock = Readonly<{ date: string; time: string }>;

export const toWallClock = remember((instant: Instant, zone: string): WallClock => {
  const local = DateTime.fromISO(instant, { zone, locale: 'en-US' });
  return { date: local.toFormat('yyyy-MM-dd'), time: local.toFormat('HH:mm') };
});

/** A time that a clock change skips moves forward; one that occurs twice is the first. */
export const fromWallClock = remember((date: string, time: string, zone: string): Instant => {
  const readings = DateTime.fromISO(`${date}T${time}`, { zone }).getPossibleOffsets();
  return toInstant(Math.min(...readings.map((reading) => reading.toMillis())));
});

export function localDate(instant: Instant, zone: string): string {
  return toWallClock(instant, zone).date;
}

export function hoursOfDays(firstDay: string, lastDay: string, zone: string): Hours {
  return {
    start: fromWallClock(firstDay, '00:00', zone),
    end: fromWallClock(addDays(lastDay, 1), '00:00', zone),
  };
}

export const hoursOfMonth = remember((month: string, zone: string): Readonly<Hours> => {
  return hoursOfDays(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1), zone);
});
