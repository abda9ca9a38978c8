import type { Qualification } from '../../api/department';
import { fold, type SheetRow } from './cells';
import { isQualificationName } from './qualificationNames';
import type { ColumnUse } from './schemas';

export const ROWS_SEARCHED_FOR_HEADINGS = 50;
const LONGEST_HEADING = 120;

/** Folded headings. Where two columns could serve one use, the earlier line wins. */
const FIELDS: [ColumnUse, RegExp][] = [
  ['name', /^(full|display|member|employee|staff|personnel|volunteer)?names?$|^lastfirst$/],
  ['name', /^(members?|employee|person|personnel)$/],
  ['firstName', /^(first|(first|given|fore|f)name)$/],
  ['lastName', /^(last|(last|family|sur|l)name)$/],
  ['email', /^(primary|member|employee)?e?mail(address)?$/],
  ['email', /^(work|home|personal)email(address)?$|^email(1|work|home|personal)$/],
  ['phone', /^(phone)?(mobile|cell)(phone)?(number|no)?$/],
  ['phone', /^(primary|home|work|contact)?(phone|telephone|tel)(number|no|1)?$/],
  ['role', /^(user|app|rigseat)?role$|^access(level)?$/],
  ['rank', /^(rank|position|(job)?title)$/],
  ['status', /^(is)?active(yn|status)?$/],
  ['status', /^(member|membership|employee|employment)?status$/],
  ['list', /^(qual|qualification|cert|certification|credential|skill)s?\d*$/],
  ['list', /^employeetype$|^(ems|cert|certification|license|provider)level$/],
];

const HINT = /\(([dmy/. -]+|y\/n|optional|required|last,? first)\)/gi;
const EXPIRY_WORDS =
  /\b(exp|expir(es?|y|ations?)|(valid|good) ?(until|through|thru|to)|until|renew(al|s)?|recert(ification)?|due)\b/gi;
const FILLER_WORDS = /\b(date|on|by|card|cert|certificate|certification|licen[cs]e)\b/gi;

/** "EMT_ExpiryDate (mm/dd/yy)*" becomes "EMT Expiry Date". */
function wordsOf(heading: string): string {
  return heading
    .slice(0, LONGEST_HEADING)
    .replace(HINT, '')
    .replace('#', ' number ')
    .replace(/\B(?=Exp|Date|Cert|Valid|expir|EXPIR|On$)/g, ' ')
    .replace(/[\s_()*:?,]+/g, ' ')
    .trim();
}

/** The lower the `preference`, the surer the guess. */
export type Field = { use: ColumnUse; preference: number };

export function fieldOf(heading: string): Field | undefined {
  const folded = fold(wordsOf(heading));
  const preference = FIELDS.findIndex(([, pattern]) => pattern.test(folded));
  const use = FIELDS[preference]?.[0];
  return use && { use, preference };
}

export function speaksOfExpiry(heading: string): boolean {
  return wordsOf(heading).search(EXPIRY_WORDS) >= 0;
}

/** The qualification that a heading is about: "EMT" for "EMT card expires", "" for "Expires". */
export function subjectOf(heading: string, known: Qualification[]): string {
  if (isQualificationName(heading, known)) return heading;
  const withoutExpiry = wordsOf(heading).replace(EXPIRY_WORDS, '');
  const subject = isQualificationName(withoutExpiry, known)
    ? withoutExpiry
    : withoutExpiry.replace(FILLER_WORDS, '');
  return subject.replace(/ +/g, ' ').replace(/^[ .\-–]+|[ .\-–]+$/g, '');
}

function countHeadings({ cells }: SheetRow, known: Qualification[]): number {
  if (cells.some((cell) => /\w@\w/.test(cell))) return 0;
  const uses = new Set(cells.map((cell) => fieldOf(cell)?.use).filter(Boolean));
  const namesQualification = cells.some((cell) =>
    isQualificationName(subjectOf(cell, known), known),
  );
  return uses.size > 0 && namesQualification ? uses.size + 1 : uses.size;
}

/** The row with the most headings that we know. Among equals, the fullest, and then the first. */
export function findHeadingRow(rows: SheetRow[], known: Qualification[]): SheetRow | undefined {
  const ranked = rows.map((row) => ({
    row,
    headings: countHeadings(row, known),
    filled: row.cells.filter(Boolean).length,
  }));
  return ranked.sort((a, b) => b.headings - a.headings || b.filled - a.filled)[0]?.row;
}

/** Of several sheets, or readings of one text, the one whose headings are the most like a roster's. */
export function likeliestRoster<Table extends { rows: SheetRow[] }>(
  tables: Table[],
): Table | undefined {
  const tops = tables.flatMap(({ rows }) => rows.slice(0, ROWS_SEARCHED_FOR_HEADINGS));
  const worded = tops.filter(({ cells }) => /\p{L}/u.test(cells.join()));
  const best = findHeadingRow(worded, []);
  return best && tables.find(({ rows }) => rows.includes(best));
}
