import { formatDate, type Hours, localDate, monthOf } from '@rigseat/domain';

/** "June 2027" */
export function monthHeadingOf({ start }: Hours, zone: string): string {
  return formatDate(monthOf(localDate(start, zone)), 'monthAndYear');
}
