import type { Qualification } from '../../api/department';
import { saysNothing, type SheetRow, shorten } from './cells';
import { readDate } from './dates';
import { type Field, fieldOf, speaksOfExpiry, subjectOf } from './headings';
import { saysYes } from './marks';
import { isQualificationName } from './qualificationNames';
import type { ColumnUse, Corrections, RosterPreview } from './schemas';

/** `subject` is the qualification that a card or expiry column is about, in the file's words. */
export type Column = RosterPreview['columns'][number] & { subject: string };

const CARD_DETAIL = /issue|obtain|earn|complet|since|start|number|\b(no|id)\b|#/i;
const CARD_NUMBER = /^((cert\w*|card|licen[cs]e) ?)?(number|no\.?|#|issued|issue date)$/i;

function letterOf(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : letterOf(Math.floor(index / 26) - 1) + letter;
}

function isDate(cell: string): boolean {
  return Boolean(readDate(cell, 'monthFirst') ?? readDate(cell, 'dayFirst'));
}

function guessField(heading: string, fields: Field[]): ColumnUse | undefined {
  const field = fieldOf(heading);
  if (!field || field.use === 'list') return field?.use;

  const has = (use: ColumnUse): boolean => fields.some((each) => each.use === use);
  const hasBetter =
    fields.some(({ use, preference }) => use === field.use && preference < field.preference) ||
    (field.use === 'name' && has('firstName') && has('lastName')) ||
    (field.use === 'rank' && has('role'));
  return hasBetter ? 'ignored' : field.use;
}

// An expiry that is ignored never runs out, so a column that may hold one is put to the admin.
function guessCard(heading: string, cells: string[], known: Qualification[]): ColumnUse {
  if (speaksOfExpiry(heading)) return 'expiry';
  if (isQualificationName(subjectOf(heading, known), known)) return 'card';
  if (CARD_DETAIL.test(heading)) return 'ignored';

  const mentionsOne = heading.split(/[\s_]/).some((word) => isQualificationName(word, known));
  if (mentionsOne && cells.some(isDate)) return 'expiry';
  const isTicked = cells.some((cell) => (mentionsOne ? saysYes(cell) : /^[x✓✔]$/i.test(cell)));
  return isTicked ? 'card' : 'ignored';
}

export function settleColumns(
  headings: string[],
  rows: SheetRow[],
  known: Qualification[],
  corrections: Corrections['columns'] = {},
): Column[] {
  const fields = headings.flatMap((heading) => fieldOf(heading) ?? []);
  const columns: Column[] = [];
  for (const [index, heading] of headings.entries()) {
    const cells = rows.map((row) => row.cells[index] ?? '').filter((cell) => !saysNothing(cell));
    if (!heading && cells.length === 0) continue;

    const place = `Column ${letterOf(index)}`;
    let subject = subjectOf(heading, known);
    let guess = guessField(heading, fields) ?? guessCard(heading, cells, known);

    // A bare "Expires" speaks of the column before it.
    if (guess === 'expiry' && !subject) {
      const before = columns.filter((column) => !CARD_NUMBER.test(column.heading)).at(-1);
      if (before?.use === 'card') subject = before.subject;
      if (before?.use === 'list') guess = 'listExpiry';
    }

    columns.push({
      index,
      heading: shorten(heading) || place,
      example: shorten(cells[0] ?? ''),
      use: corrections[index] ?? guess,
      subject: subject || place,
    });
  }
  return columns;
}

export function columnsFor(columns: Column[], ...uses: ColumnUse[]): Column[] {
  return columns.filter(({ use }) => uses.includes(use));
}

export function cellOf(row: SheetRow, { index }: Column): string {
  return row.cells[index] ?? '';
}
