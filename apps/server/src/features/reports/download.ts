import {
  DOWNLOAD_LIMITS,
  downloadName,
  type DownloadQuery,
  downloadTooLarge,
  downloadTooLong,
  type Report,
  type ReportColumn,
  type ReportRow,
  type ReportValue,
} from '@rigseat/domain/admin';

import { Refused } from '../../refused';
import type { Listing, Rows } from './listing';
import type { SheetValue } from './sheet';
import { writeCsv } from './writeCsv';
import { writeXlsx } from './writeXlsx';

export type Download = { name: string; chunks: Buffer[] };

const writers = { csv: writeCsv, xlsx: writeXlsx };

/** The whole file is made before any is sent, so that none arrives cut short. */
export async function makeDownload<Row extends ReportRow, Totals>(
  { name, title, columns }: Report<Row, Totals>,
  { rowCount, rows }: Listing<Row, Totals>,
  query: DownloadQuery,
): Promise<Download> {
  const { format } = query;
  if (rowCount > DOWNLOAD_LIMITS[format].rows) throw new Refused(downloadTooLong(format, rowCount));

  const batches = readValues(rows, columns, format);
  return {
    name: downloadName(name, query),
    chunks: await writers[format]({ title, columns, batches }),
  };
}

async function* readValues<Row extends ReportRow>(
  rows: Rows<Row>,
  columns: ReportColumn<Row>[],
  format: DownloadQuery['format'],
): AsyncIterable<SheetValue[][]> {
  let characters = 0;
  for await (const batch of rows.inBatches()) {
    const values = batch.map((row) => columns.map(({ key }) => toSheetValue(row[key] ?? null)));
    characters += values.join().length;
    if (characters > DOWNLOAD_LIMITS[format].characters)
      throw new Refused(downloadTooLarge(format));
    yield values;
  }
}

function toSheetValue(value: ReportValue): SheetValue {
  if (typeof value !== 'boolean') return value;
  return value ? 'Yes' : 'No';
}
