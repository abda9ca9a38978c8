import type { z } from 'zod';

import { emailSchema, nameSchema } from '../../api/fields';
import type { Role } from '../../api/me';
import { phoneSchema } from '../members';
import { isFormulaError, LONGEST_CELL, quote, saysNothing, type SheetRow } from './cells';
import { cellOf, columnsFor } from './columns';
import type { Layout } from './layout';
import { joinName } from './personName';
import { type Cards, readCards, type RowReading } from './readCards';
import type { ColumnUse } from './schemas';

/** What one row says of one person. Null is "does not say". */
export type Entry = Cards & {
  row: number;
  displayName: string;
  email: string | null;
  phone: string | null;
  role: Role | null;
  active: boolean | null;
  isLoneCell: boolean;
  faults: string[];
};

function textFor({ row, layout, faults }: RowReading, use: ColumnUse): string {
  const cells = columnsFor(layout.columns, use).map((column) => cellOf(row, column));
  const [text = '', other] = new Set(cells.filter(Boolean));
  if (other) {
    faults.add(`Two columns disagree: ${quote(text)} and ${quote(other)}. Ignore one of them.`);
  }
  return text;
}

function checked({ faults }: RowReading, schema: z.ZodType<string>, text: string): string | null {
  const { data = null, error } = schema.safeParse(text);
  if (error) faults.add(`${quote(text)}: ${error.issues[0]?.message}.`);
  return data;
}

function readName(reading: RowReading): string {
  const name = joinName(
    textFor(reading, 'firstName'),
    textFor(reading, 'name'),
    textFor(reading, 'lastName'),
  );
  if (!saysNothing(name)) return checked(reading, nameSchema, name) ?? '';
  reading.faults.add('This row has no name.');
  return '';
}

function readEmail(reading: RowReading): string | null {
  const text = textFor(reading, 'email');
  if (saysNothing(text)) return null;

  const address = /^[^<@]*<([^<>]+)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '');
  const { data = null } = emailSchema.safeParse(address);
  if (!data) reading.faults.add(`${quote(text)} is not an e-mail address.`);
  return data;
}

function readPhone(reading: RowReading): string | null {
  const columns = columnsFor(reading.layout.columns, 'phone');
  const cells = columns.map((column) => cellOf(reading.row, column));
  const first = cells.find((cell) => !saysNothing(cell));
  return first ? checked(reading, phoneSchema, first) : null;
}

function readRole(reading: RowReading): Role | null {
  const hasRoles = columnsFor(reading.layout.columns, 'role').length > 0;
  const [column] = columnsFor(reading.layout.columns, hasRoles ? 'role' : 'rank');
  const text = column ? cellOf(reading.row, column) : '';
  if (saysNothing(text)) return null;

  const { choice } = reading.layout.glossaries.roles.lookUp(text);
  return choice === 'unchanged' ? null : choice;
}

function readActive(reading: RowReading): boolean | null {
  // Under "Active", a blank may well mean no, so it is asked about like any unknown word.
  const isTickBox = columnsFor(reading.layout.columns, 'status').some(({ heading }) =>
    /active/i.test(heading),
  );
  const text = textFor(reading, 'status') || (isTickBox ? '(blank)' : '');
  if (!text) return null;

  const { choice } = reading.layout.glossaries.statuses.lookUp(text);
  if (!choice) reading.faults.add(`Say whether the status ${quote(text)} is active or inactive.`);
  return choice === 'unchanged' ? null : choice === 'active';
}

function checkCells({ row, layout, faults }: RowReading): void {
  if (row.cells.slice(layout.width).some(Boolean)) {
    faults.add(
      'This row has more cells than there are headings. Put quotes around a cell that holds a comma.',
    );
  }
  for (const column of layout.columns.filter(({ use }) => use !== 'ignored')) {
    const cell = cellOf(row, column);
    const heading = quote(column.heading);
    if (isFormulaError(cell)) {
      faults.add(`The formula under ${heading} gives ${cell}. Mend it in the spreadsheet.`);
    }
    if (cell.length > LONGEST_CELL) {
      faults.add(
        `The cell under ${heading} can hold at most ${LONGEST_CELL.toLocaleString('en-US')} characters.`,
      );
    }
  }
}

export function readEntry(row: SheetRow, layout: Layout): Entry {
  const reading = { row, layout, faults: new Set<string>() };
  checkCells(reading);

  return {
    row: row.number,
    displayName: readName(reading),
    email: readEmail(reading),
    phone: readPhone(reading),
    role: readRole(reading),
    active: readActive(reading),
    ...readCards(reading),
    isLoneCell: layout.columns.length > 1 && row.cells.filter(Boolean).length === 1,
    faults: [...reading.faults],
  };
}
