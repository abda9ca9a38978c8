import { strToU8, zipSync } from 'fflate';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { notARoster, type Sheet } from '@rigseat/domain/admin';

import { Refused } from '../../refused';
import { toSheetRows } from './sheetRows';
import { unpackWorkbook } from './unpackWorkbook';

const ZIP_SIGNATURE = Buffer.from('PK\u0003\u0004');

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

// A date cell has no zone, and the reader hands it over as UTC.
function toText(value: CellValue | null): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

/** The reader takes a formula's error, such as #REF!, for a blank, so those cells are marked as text. */
function packWithErrorsAsText(parts: Map<string, string>): Uint8Array {
  const files = [...parts].map(([path, xml]) => [
    path,
    strToU8(xml.replaceAll(' t="e"', ' t="str"')),
  ]);
  return zipSync(Object.fromEntries(files), { level: 0 });
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const parts = unpackWorkbook(bytes);
    await letOthersRun();
    const sheets = await readXlsxFile(packWithErrorsAsText(parts));
    await letOthersRun();
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: toSheetRows(data.map((cells) => cells.map(toText))),
    }));
  } catch (error) {
    throw error instanceof Refused ? error : new Refused(notARoster());
  }
}
