/** A row that is not blank. `number` is the one that a spreadsheet shows. */
export type SheetRow = { number: number; cells: string[] };
export type Sheet = { name: string; rows: SheetRow[] };

const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const NOTHING = /^(|[-–—]+|n\/?a|n\.a\.|none|null)$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;
export const LONGEST_CELL = 2000;
const LONGEST_QUOTE = 60;

/** Of a cell that is too long, only enough is kept to tell that it is. */
export function tidyCell(cell: string): string {
  if (cell.length > LONGEST_CELL) return shorten(cell, LONGEST_CELL);
  return cell
    .normalize()
    .replace(INVISIBLE, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

export function isFormulaError(cell: string): boolean {
  return FORMULA_ERROR.test(cell);
}

export function saysNothing(cell: string): boolean {
  return NOTHING.test(cell) || isFormulaError(cell);
}

/** One spelling for "EMT-B", "emt b" and "E.M.T.B". Other signs stay: "Medic?" is not "Medic". */
export function fold(text: string): string {
  return text.toLowerCase().replace(/[\s./_\-‐-—]/g, '');
}

export function shorten(text: string, longest = LONGEST_QUOTE): string {
  return text.length > longest ? `${text.slice(0, longest)}…` : text;
}

export function quote(text: string): string {
  return `“${shorten(text)}”`;
}
