import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';

import {
  likeliestRoster,
  notARoster,
  ROSTER_LIMITS,
  ROWS_SEARCHED_FOR_HEADINGS,
  type Sheet,
  strayQuote,
} from '@rigseat/domain/admin';

import { Refused } from '../../refused';
import { refuseTooManyRows, toSheetRows } from './sheetRows';

const DELIMITERS = [',', ';', '\t', '|'];
// Excel obeys this first line and does not show it as a row.
const SEPARATOR_HINT = /^sep=.\n/i;
// Blank rows do not count towards the limit, but there has to be an end to them too.
const MOST_LINES = ROSTER_LIMITS.rows * 10;

// Papa Parse's own guess is misled by title rows, and by commas in "Last, First".
function findDelimiter(text: string): string {
  const readings = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: toSheetRows(parse(text, delimiter, ROWS_SEARCHED_FOR_HEADINGS).data),
  }));
  return likeliestRoster(readings)?.delimiter ?? ',';
}

function parse(text: string, delimiter: string, lines: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: lines });
}

export function readText(bytes: Buffer): Sheet {
  const decoded = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (decoded.includes('\0')) throw new Refused(notARoster());

  const text = decoded.replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT, '');
  const { data, errors, meta } = parse(text, findDelimiter(text), MOST_LINES);
  if (meta.truncated) refuseTooManyRows();
  if (errors[0]) throw new Refused(strayQuote((errors[0].row ?? 0) + 1));
  return { name: '', rows: toSheetRows(data) };
}
