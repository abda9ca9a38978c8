import { daysBetween } from '../time/calendar';

const WARNING_DAYS = 60;

/** Whether a certification is shown with a warning. True of a date that has passed, too. */
export function expiresSoon(expiresOn: string, today: string): boolean {
  return daysBetween(today, expiresOn) <= WARNING_DAYS;
}
