import { setImmediate as letOthersRun } from 'node:timers/promises';
// This build unpacks with fflate, which the size check relies on.
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { notARoster, type Sheet } from '@rigseat/domain/admin';

import { Refused } from '../../refused';
import { checkWorkbookSize } from './checkWorkbookSize';
import { toSheetRows } from './sheetRows';

const ZIP_SIGNATURE = Buffer.from('PK\u0003\u0004');

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

// A date cell has no zone, and the reader hands it over as UTC.
function toText(value: CellValue | null): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    checkWorkbookSize(bytes);
    const sheets = await readXlsxFile(bytes);
    await letOthersRun();
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: toSheetRows(data.map((cells) => cells.map(toText))),
    }));
  } catch (error) {
    throw error instanceof Refused ? error : new Refused(notARoster());
  }
}
