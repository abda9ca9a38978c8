import { z } from 'zod';

import type { Reason } from '../../refusals/codes';
import { reportFilterSchema } from './filter';

export const downloadQuerySchema = reportFilterSchema.safeExtend({
  format: z.enum(['csv', 'xlsx']),
});
export type DownloadQuery = z.infer<typeof downloadQuerySchema>;
type Format = DownloadQuery['format'];

/** A workbook is put together in one go, while other requests wait, so it has to be far smaller. */
export const DOWNLOAD_LIMITS = {
  csv: { rows: 500_000, characters: 60_000_000 },
  xlsx: { rows: 10_000, characters: 10_000_000 },
} as const;

const ADVICE = { csv: 'Choose fewer days.', xlsx: 'Download the CSV, or choose fewer days.' };

export function downloadName(reportName: string, { from, to, format }: DownloadQuery): string {
  return `rigseat-${reportName}-${from}-to-${to}.${format}`;
}

function pastLimit(format: Format, limit: string): Reason {
  return {
    code: 'too_large',
    message: `One .${format} download holds at most ${limit}. ${ADVICE[format]}`,
  };
}

export function downloadTooLong(format: Format, rowCount: number): Reason {
  const most = DOWNLOAD_LIMITS[format].rows.toLocaleString('en-US');
  return pastLimit(format, `${most} rows, and this has ${rowCount.toLocaleString('en-US')}`);
}

export function downloadTooLarge(format: Format): Reason {
  return pastLimit(format, `${DOWNLOAD_LIMITS[format].characters / 1_000_000} million characters`);
}

export function downloadUnderWay(): Reason {
  return {
    code: 'download_under_way',
    message: 'Another large download is being made for your department. Try again in a moment.',
  };
}
