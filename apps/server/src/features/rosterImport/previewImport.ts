import { createHash } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import {
  type Corrections,
  emptyFile,
  type Entry,
  type Layout,
  likeliestRoster,
  noSuchSheet,
  planImport,
  readEntry,
  ROSTER_LIMITS,
  type RosterPreview,
  settleLayout,
  type Sheet,
} from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { readMembers } from '../members/readMembers';
import { readText } from './readText';
import { isWorkbook, readWorkbook } from './readWorkbook';
import { refuseTooManyRows } from './sheetRows';

const ROWS_AT_A_TIME = 100;

function chooseSheet(sheets: Sheet[], chosen: string | undefined): Sheet {
  const sheet = chosen ? sheets.find(({ name }) => name === chosen) : likeliestRoster(sheets);
  if (sheet) return sheet;
  throw new Refused(chosen ? noSuchSheet() : emptyFile());
}

async function readEntries(layout: Layout): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const row of layout.rows) {
    if (entries.length % ROWS_AT_A_TIME === 0) await letOthersRun();
    entries.push(readEntry(row, layout));
  }
  return entries;
}

export async function previewImport(
  tx: Tx,
  bytes: Buffer,
  corrections: Corrections = {},
): Promise<RosterPreview> {
  const sheets = isWorkbook(bytes) ? await readWorkbook(bytes) : [readText(bytes)];
  const sheet = chooseSheet(sheets, corrections.sheet);
  await letOthersRun();

  const layout = settleLayout(sheet, tx.department.qualifications, corrections);
  if (layout.rows.length > ROSTER_LIMITS.rows) refuseTooManyRows();

  const roster = await readMembers(tx);
  const plan = planImport(layout, await readEntries(layout), roster);
  await letOthersRun();
  return {
    ...plan,
    sheets: sheets.map(({ name }) => name),
    sheet: sheet.name,
    fingerprint: createHash('sha256').update(JSON.stringify(plan.members)).digest('base64url'),
  };
}
