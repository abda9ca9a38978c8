import { formatDate } from '@rigseat/domain';

/** "Jan 7, 2027 to Jan 6, 2028" */
export function describeDays({ from, to }: { from: string; to: string }): string {
  return `${formatDate(from, 'withYear')} to ${formatDate(to, 'withYear')}`;
}
