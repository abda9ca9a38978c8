import { tooLarge } from '@rigseat/domain';
import { ROSTER_LIMITS, type SheetRow, tidyCell } from '@rigseat/domain/admin';

import { Refused } from '../../refused';

export function refuseTooManyRows(): never {
  throw new Refused(tooLarge('A roster', `${ROSTER_LIMITS.rows.toLocaleString('en-US')} rows`));
}

export function refuseTooManyColumns(): never {
  throw new Refused(tooLarge('A roster', `${ROSTER_LIMITS.columns} columns`));
}

/** Numbers the rows as a spreadsheet does, then drops the blank ones. */
export function toSheetRows(table: string[][]): SheetRow[] {
  if (table.some((cells) => cells.length > ROSTER_LIMITS.columns)) refuseTooManyColumns();
  return table
    .map((cells, index) => ({
      number: index + 1,
      cells: cells.map((cell) => cell && tidyCell(cell)),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}
