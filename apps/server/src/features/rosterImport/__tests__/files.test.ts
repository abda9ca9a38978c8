import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { anAdmin, aWorkbook, preview } from './uploads';

const SHEET = 'xl/worksheets/sheet1.xml';

async function workbookWith(editSheetXml, rows = [['Name'], ['June Park']]) {
  const parts = unzipSync(await aWorkbook({ Roster: rows }));
  return zipSync(
    { ...parts, [SHEET]: strToU8(editSheetXml(strFromU8(parts[SHEET]))) },
    { level: 1 },
  );
}

function namesFile(count) {
  return ['Name', ...Array.from({ length: count }, (_, index) => `Person ${index}`)].join('\n');
}

test.each([
  ['titles and blank rows', 'Roster\n\nName,Email\n\nJune Park,', 5],
  ['a cell of two lines', 'Name,Notes\nCal Vance,"one\ntwo"\nJune Park,', 3],
  ["Excel's separator line", 'sep=;\nName;Email\nJune Park;', 2],
])('after %s, a row has the number that a spreadsheet shows', async (_what, file, row) => {
  const { body } = await preview(await anAdmin(), file);

  expect(body.members.at(-1)).toMatchObject({ displayName: 'June Park', row });
});

test("a workbook's blank rows count in its row numbers", async () => {
  const file = await aWorkbook({ Roster: [[''], ['Name'], [''], ['June Park']] });

  const { body } = await preview(await anAdmin(), file);

  expect(body.members).toMatchObject([{ row: 4 }]);
});

test('the roster is found behind a cover sheet', async () => {
  const file = await aWorkbook({ Cover: [['Cedar Hollow']], Crew: [['Name'], ['June Park']] });

  const { body } = await preview(await anAdmin(), file);

  expect(body).toMatchObject({ sheets: ['Cover', 'Crew'], sheet: 'Crew' });
});

test('the admin can choose another sheet', async () => {
  const file = await aWorkbook({ Fire: [['Name'], ['Cal Vance']], EMS: [['Name'], ['June Park']] });

  const { body } = await preview(await anAdmin(), file, { sheet: 'EMS' });

  expect(body.members).toMatchObject([{ displayName: 'June Park' }]);
});

test("a workbook's #REF! in place of an expiry is a problem, not a card without an end", async () => {
  const file = await workbookWith(
    (xml) => xml.replace('><v>46843</v>', ' t="e"><f>#REF!+730</f><v>#REF!</v>'),
    [
      ['Name', 'Certs', 'Medic expires'],
      ['June Park', 'Medic', 46_843],
    ],
  );

  const { body } = await preview(await anAdmin(), file);

  expect(body.problems).toMatchObject([
    {
      row: 2,
      message: 'The formula under “Medic expires” gives #REF!. Mend it in the spreadsheet.',
    },
  ]);
});

test('a list too long to read whole is a problem, also when unknown names are skipped', async () => {
  const file = `Name,Certs\nJune Park,${'Hazmat Ops; '.repeat(200)}Medic`;

  const { body } = await preview(await anAdmin(), file, { skipsUnknownQualifications: true });

  expect(body.problems).toMatchObject([
    { message: 'The cell under “Certs” can hold at most 2,000 characters.' },
  ]);
});

test('a quotation mark that would swallow the rows after it is refused by its row', async () => {
  const { body } = await preview(await anAdmin(), 'Name\nCal Vance\n"June Park\nWes Harlan');

  expect(body.message).toMatch(/^Row 3 has a quotation mark that is never closed/);
});

test.each([
  ['an old .xls', Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
  ['an .xlsx that is cut short', 'PK\u0003\u0004 and no more'],
  ['a zip that is no workbook', zipSync({ 'notes.xml': strToU8('<notes/>') })],
])('%s is refused with what to do', async (_what, file) => {
  const { body } = await preview(await anAdmin(), file).expect(422);

  expect(body.message).toBe(
    'This file cannot be read. Save it as .xlsx or CSV, without a password.',
  );
});

test('an empty file is called empty', async () => {
  const { body } = await preview(await anAdmin(), ',,\n').expect(422);

  expect(body.message).toBe('This file is empty');
});

test('10,000 rows are read', async () => {
  const { body } = await preview(await anAdmin(), namesFile(10_000));

  expect(body.members).toHaveLength(10_000);
});

test('10,001 rows are refused', async () => {
  const { body } = await preview(await anAdmin(), namesFile(10_001)).expect(413);

  expect(body.message).toBe('A roster can be at most 10,000 rows');
});

test('a file over 5 MB is refused', async () => {
  const { body } = await preview(await anAdmin(), Buffer.alloc(5 * 1024 * 1024 + 1)).expect(413);

  expect(body.message).toBe('This request can be at most 5 MB');
});

test('a small workbook that unpacks past 50 MB is refused', async () => {
  const file = await workbookWith((xml) => xml + ' '.repeat(50 * 1024 * 1024));

  const { body } = await preview(await anAdmin(), file).expect(413);

  expect(body.message).toBe('An unpacked .xlsx can be at most 50 MB');
});

test.each([
  ['<row r="3"><c r="XFD3"><v>1</v></c></row>', 'A roster can be at most 500 columns'],
  ['<row r="1048576"><c r="Z1048576"><v>1</v></c></row>', 'A roster can be at most 10,000 rows'],
])('a stray value far out in a workbook is refused: %s', async (row, message) => {
  const file = await workbookWith((xml) => xml.replace('</sheetData>', `${row}</sheetData>`));

  const { body } = await preview(await anAdmin(), file).expect(413);

  expect(body.message).toBe(message);
});

test('corrections that are not JSON are refused', async () => {
  const { body } = await preview(await anAdmin(), 'Name').query({ corrections: '{' });

  expect(body.fields).toEqual({ corrections: 'Send valid JSON' });
});
