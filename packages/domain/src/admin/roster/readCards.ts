import { qualificationName } from '../../eligibility/credentials';
import { quote, saysNothing, type SheetRow } from './cells';
import { cellOf, type Column, columnsFor } from './columns';
import { readDate, readDayCount } from './dates';
import type { Layout } from './layout';
import { saysNo, saysYes } from './marks';
import { splitList } from './qualificationNames';

/** What one row says of qualifications, by their keys. */
export type Cards = {
  /** False where the row says "not held". No entry where it does not say. */
  holds: Map<string, boolean>;
  /** A list names all that a member holds, so what it leaves out is not held. */
  isWholeList: boolean;
  /** Null where the file has a column for the date, and this row has none. */
  expiries: Map<string, string | null>;
};

export type RowReading = { row: SheetRow; layout: Layout; faults: Set<string> };

const NO_END = /^(never|no expiry|no expiration|lifetime|permanent)$/i;

export function newQualificationKey(name: string): string {
  return `new:${name}`;
}

/** Null for a name that is skipped, or that waits for the admin. */
function keyOf({ layout, faults }: RowReading, name: string, isClaimed = true): string | null {
  const { text, choice } = layout.glossaries.qualifications.lookUp(name);
  if (choice === null && isClaimed) {
    faults.add(`${quote(text)} is not one of your qualifications. Map it, add it or skip it.`);
  }
  if (choice === null || choice === 'skip') return null;
  return choice === 'add' ? newQualificationKey(text) : choice.key;
}

function claims(cell: string): boolean {
  return !saysNothing(cell) && !saysNo(cell);
}

function dateIn({ row, layout, faults }: RowReading, column: Column): string | null {
  const cell = cellOf(row, column);
  if (saysNothing(cell) || NO_END.test(cell)) return null;

  // Under a qualification's bare name, such a number may as well be the card's own.
  const date =
    readDate(cell, layout.dateOrder) ?? (column.use === 'card' ? null : readDayCount(cell));
  if (!date) {
    const example = layout.dateOrder === 'monthFirst' ? '3/31/2028' : '31/3/2028';
    faults.add(
      `${quote(cell)} under ${quote(column.heading)} is not a date. Write the day that it expires, such as ${example}.`,
    );
  }
  return date;
}

/** Of two cards for one qualification, the later counts. */
function noteExpiry({ expiries }: Cards, key: string, date: string | null): void {
  const other = expiries.get(key);
  if (!other || (date && date > other)) expiries.set(key, date);
}

function namesIn({ row, layout }: RowReading, list: Column): string[] {
  return splitList(cellOf(row, list), layout.known);
}

function readList(reading: RowReading, column: Column, cards: Cards): void {
  cards.isWholeList = true;
  for (const name of namesIn(reading, column)) {
    const key = keyOf(reading, name);
    if (key) cards.holds.set(key, true);
  }
}

function readCard(reading: RowReading, column: Column, cards: Cards, listed: string[]): void {
  const cell = cellOf(reading.row, column);
  const key = keyOf(reading, column.subject, claims(cell));
  if (!key) return;

  if (saysNo(cell) && listed.includes(key)) {
    const name = qualificationName(key, reading.layout.known);
    reading.faults.add(`${name} is listed, but ${quote(column.heading)} says ${quote(cell)}.`);
  }
  if (!cards.holds.get(key)) cards.holds.set(key, claims(cell));
  if (claims(cell) && !saysYes(cell)) noteExpiry(cards, key, dateIn(reading, column));
}

function readExpiry(reading: RowReading, column: Column, cards: Cards): void {
  const key = keyOf(reading, column.subject, !saysNothing(cellOf(reading.row, column)));
  if (!key) return;

  const date = dateIn(reading, column);
  noteExpiry(cards, key, date);
  // A date grants the qualification only where no other column says who holds it.
  if (date && !cards.isWholeList && !cards.holds.has(key)) cards.holds.set(key, true);
}

function readListExpiry(reading: RowReading, column: Column, cards: Cards): void {
  const lists = columnsFor(reading.layout.columns, 'list');
  const list = lists.filter(({ index }) => index < column.index).at(-1) ?? lists[0];
  const [name, ...others] = list ? namesIn(reading, list) : [];
  const date = dateIn(reading, column);

  if (name && others.length === 0) {
    const key = keyOf(reading, name);
    if (key) noteExpiry(cards, key, date);
  } else if (date) {
    reading.faults.add(
      `The date under ${quote(column.heading)} does not say which qualification it is for. Name one in the heading, such as “EMT expires”.`,
    );
  }
}

export function readCards(reading: RowReading): Cards {
  const { columns } = reading.layout;
  const cards: Cards = { holds: new Map(), isWholeList: false, expiries: new Map() };

  for (const column of columnsFor(columns, 'list')) readList(reading, column, cards);
  const listed = [...cards.holds.keys()];
  for (const column of columnsFor(columns, 'card')) readCard(reading, column, cards, listed);
  for (const column of columnsFor(columns, 'expiry')) readExpiry(reading, column, cards);
  for (const column of columnsFor(columns, 'listExpiry')) readListExpiry(reading, column, cards);
  return cards;
}
