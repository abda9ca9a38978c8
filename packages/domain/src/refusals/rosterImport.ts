import { countOf } from '../wording';
import type { Reason } from './codes';
import { faultyField } from './general';

export function notARoster(): Reason {
  return {
    code: 'unreadable_file',
    message: 'This file cannot be read. Save it as .xlsx or CSV, without a password.',
  };
}

export function emptyFile(): Reason {
  return { code: 'unreadable_file', message: 'This file is empty' };
}

export function strayQuote(row: number): Reason {
  return {
    code: 'unreadable_file',
    message: `Row ${row} has a quotation mark that is never closed, or that closes in the middle of a cell`,
  };
}

export function fileHasProblems(count: number, first: { row: number; message: string }): Reason {
  return {
    code: 'file_has_problems',
    message: `Nothing was imported, because the file has ${countOf(count, 'problem')}. Row ${first.row}: ${first.message}`,
  };
}

export function rosterChanged(): Reason {
  return {
    code: 'roster_changed',
    message: 'The roster changed after this preview, so nothing was imported. Take another look.',
  };
}

export function noSuchSheet(): Reason {
  return faultyField('corrections.sheet', 'The file has no sheet of that name');
}
