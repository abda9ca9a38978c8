import { strFromU8, unzipSync } from 'fflate';

import { tooLarge } from '@rigseat/domain';
import { ROSTER_LIMITS } from '@rigseat/domain/admin';

import { Refused } from '../../refused';
import { refuseTooManyColumns, refuseTooManyRows } from './sheetRows';

const EXCELS_LAST_ROW = 1_048_576;
const MOST_CELLS = ROSTER_LIMITS.rows * ROSTER_LIMITS.columns;
// The place of a row or a cell, and whether its tag ends there, with nothing in it.
const PLACE = /\sr=["']([A-Z]*)(\d+)["']((?: s="\d+")? ?\/>)?/g;

/** fflate unpacks a file into no more than the size that it declares, so that size can be trusted. */
function checkUnpackedSize(bytes: Buffer): void {
  let size = 0;
  unzipSync(bytes, {
    filter(file) {
      size += Math.max(file.originalSize, file.size);
      return false;
    },
  });
  if (size > ROSTER_LIMITS.unpackedMegabytes * 1024 * 1024) {
    throw new Refused(tooLarge('An unpacked .xlsx', `${ROSTER_LIMITS.unpackedMegabytes} MB`));
  }
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader fills in every cell up to the farthest, so one stray value can cost gigabytes. */
function countCells(sheetXml: string): number {
  let rows = 0;
  let columns = 0;
  for (const [, letters, row, isEmpty] of sheetXml.matchAll(PLACE)) {
    if (Number(row) > EXCELS_LAST_ROW) refuseTooManyRows();
    if (!letters || isEmpty) continue;
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  if (columns > ROSTER_LIMITS.columns) refuseTooManyColumns();
  return rows * columns;
}

/** The XML of each of a workbook's parts, by its path. One that is too large is refused. */
export function unpackWorkbook(bytes: Buffer): Map<string, string> {
  checkUnpackedSize(bytes);

  const files = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const parts = new Map(Object.entries(files).map(([path, file]) => [path, strFromU8(file)]));

  const sheets = [...parts.values()].filter((xml) => xml.includes('sheetData'));
  const cells = sheets.reduce((sum, xml) => sum + countCells(xml), 0);
  if (cells > MOST_CELLS) refuseTooManyRows();
  return parts;
}
