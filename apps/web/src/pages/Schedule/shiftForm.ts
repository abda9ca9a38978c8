import type { z } from 'zod';

import { dateSchema, groupBy, nameSchema, type Shift } from '@rigseat/domain';
import {
  hoursOn,
  type NewShiftBody,
  type ShiftEdit,
  templateBodySchema,
  wallHoursOf,
} from '@rigseat/domain/admin';

export const shiftFormSchema = templateBodySchema.extend({ date: dateSchema, station: nameSchema });
export type ShiftForm = z.infer<typeof shiftFormSchema>;

export function toForm(shift: Shift, zone: string): ShiftForm {
  const { name, station, date, isHomeShift } = shift;
  const seats = [...groupBy(shift.spots, ({ seatId }) => seatId).values()];
  const spots = seats.map(([{ label, requiredQuals, required, id }]) => ({
    label,
    requiredQuals,
    required,
    id,
  }));
  return { name, station, date, isHomeShift, spots, ...wallHoursOf(shift, zone) };
}

export function toNewShift(form: ShiftForm, zone: string): NewShiftBody {
  const { name, station, isHomeShift, spots } = form;
  return { name, station, isHomeShift, spots, ...hoursOn(form.date, form, zone) };
}

/** Only what the admin changed, so that later shifts keep whatever else sets them apart. */
export function toEdit(before: ShiftForm, after: ShiftForm, zone: string): ShiftEdit {
  const changed = (...keys: (keyof ShiftForm)[]): boolean =>
    keys.some((key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]));
  return {
    ...(changed('name') && { name: after.name }),
    ...(changed('station') && { station: after.station }),
    ...(changed('spots') && { spots: after.spots }),
    ...(changed('date', 'startTime', 'lengthMinutes') && hoursOn(after.date, after, zone)),
  };
}
