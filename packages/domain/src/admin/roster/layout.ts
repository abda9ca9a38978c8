import type { Qualification } from '../../api/department';
import type { Sheet, SheetRow } from './cells';
import { cellOf, type Column, columnsFor, settleColumns } from './columns';
import { settleDateOrder } from './dates';
import { createGlossaries, type Glossaries } from './glossary';
import { findHeadingRow, ROWS_SEARCHED_FOR_HEADINGS } from './headings';
import type { Corrections, RosterPreview } from './schemas';

/** All that is settled for the sheet as a whole, before any one row is read. */
export type Layout = Pick<
  RosterPreview,
  'headingRow' | 'passedOverRows' | 'dateOrder' | 'dateExample'
> & {
  rows: SheetRow[];
  width: number;
  columns: Column[];
  known: Qualification[];
  glossaries: Glossaries;
};

const FOOTER =
  /^((grand |sub)?totals?\b|(generated|printed|exported)\b|end of |page \d|(count|notes?|source):|\d+ (members|people|records|rows)\b|# )/i;
const SECTION_TITLE = /^([a-d\d][- ](shift|platoon)|(shift|platoon|station) #?([a-d]|\d+)):?$/i;
const LETTER_DIGIT_OR_TICK = /[\p{L}\p{N}\p{So}]/u;

function isFooter({ cells }: SheetRow): boolean {
  return FOOTER.test(cells.find(Boolean) ?? '') && !cells.some((cell) => cell.includes('@'));
}

function isSectionTitle({ cells }: SheetRow): boolean {
  return SECTION_TITLE.test(cells.join(''));
}

function repeats({ cells }: SheetRow, headings: string[]): boolean {
  return cells.every((cell, index) => cell === headings[index]);
}

/** False for a ruled line, and for a row that is numbered but not filled in. */
function saysSomething(row: SheetRow, columns: Column[]): boolean {
  return columns.some(
    (column) => column.use !== 'ignored' && LETTER_DIGIT_OR_TICK.test(cellOf(row, column)),
  );
}

function blankHeadings(rows: SheetRow[]): string[] {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  return Array.from({ length: width }, () => '');
}

export function settleLayout(
  sheet: Sheet,
  known: Qualification[],
  corrections: Corrections,
): Layout {
  const top = sheet.rows.slice(0, ROWS_SEARCHED_FOR_HEADINGS);
  const headingRow = corrections.headingRow ?? findHeadingRow(top, known)?.number ?? 0;
  const below = sheet.rows.filter(({ number }) => number > headingRow);
  const headings =
    sheet.rows.find(({ number }) => number === headingRow)?.cells ?? blankHeadings(below);

  const body = below.filter(
    (row) => !isFooter(row) && !isSectionTitle(row) && !repeats(row, headings),
  );
  const columns = settleColumns(headings, body, known, corrections.columns);
  const rows = body.filter((row) => saysSomething(row, columns));
  const kept = new Set(rows);
  const dateCells = columnsFor(columns, 'card', 'expiry', 'listExpiry').flatMap((column) =>
    rows.map((row) => cellOf(row, column)),
  );
  const leftOut = new Set(corrections.leftOutRows);

  return {
    headingRow,
    passedOverRows: below.filter((row) => !kept.has(row)).map(({ number }) => number),
    ...settleDateOrder(new Set(dateCells), corrections.dateOrder),
    rows: rows.filter(({ number }) => !leftOut.has(number)),
    width: headings.length,
    columns,
    known,
    glossaries: createGlossaries(corrections, known, columnsFor(columns, 'role').length > 0),
  };
}
