import {
  DOWNLOAD_LIMITS,
  downloadName,
  type DownloadQuery,
  downloadTooLarge,
  downloadTooLong,
  downloadUnderWay,
  type Report,
  type ReportColumn,
  type ReportRow,
  type ReportValue,
} from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Listing, Rows } from './listing';
import { claimLargeDownload } from './queries';
import type { SheetValue } from './sheet';
import { writeCsv } from './writeCsv';
import { writeXlsx } from './writeXlsx';

export type Download = { name: string; chunks: Buffer[] };

const writers = { csv: writeCsv, xlsx: writeXlsx };
// A file is made in memory, so those with more rows than this go one at a time.
const MANY_ROWS = 10_000;

/** The whole file is made before any is sent, so that none arrives cut short. */
export async function makeDownload<Row extends ReportRow, Totals>(
  tx: Tx,
  { name, title, columns }: Report<Row, Totals>,
  { rowCount, rows }: Listing<Row, Totals>,
  query: DownloadQuery,
): Promise<Download> {
  const { format } = query;
  if (rowCount > DOWNLOAD_LIMITS[format].rows) throw new Refused(downloadTooLong(format, rowCount));
  if (rowCount > MANY_ROWS && !(await claimLargeDownload(tx))) {
    throw new Refused(downloadUnderWay());
  }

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
