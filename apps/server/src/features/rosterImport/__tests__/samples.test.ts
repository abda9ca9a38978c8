import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { anAdmin, apply, aWorkbook, inBrief, preview, rosterOf, sample } from './uploads';

const SAMPLES = [
  {
    name: 'plain.csv',
    encoding: 'utf-8',
    delimiter: ',',
    members: [
      'Rosa Okafor <rosa.okafor@example.org> officer: firefighter, engineer',
      'Theo Lindqvist <theo.lindqvist@example.org> member: firefighter, emt to 2028-03-31',
      'Inés Muñoz <ines.munoz@example.org> member: medic to 2027-06-10',
    ],
  },
  {
    name: 'scheduler-export.csv',
    encoding: 'utf-8',
    delimiter: ',',
    members: [
      'Rosa Okafor <rosa.okafor@example.org> member: firefighter, engineer',
      'Theo Lindqvist <theo.lindqvist@example.org> member: firefighter, emt',
      'Wes Harlan <> inactive: emt',
    ],
  },
  {
    name: 'column-per-card.csv',
    encoding: 'windows-1252',
    delimiter: ';',
    members: [
      'Fay O’Dell <fay.odell@example.org> member: firefighter, emt to 2028-03-31',
      'Inés Muñoz <ines.munoz@example.org> member: medic to 2027-06-10',
      'Rosa Okafor <rosa.okafor@example.org> member: firefighter, engineer',
    ],
  },
];

function withDates(rows, march31, june10) {
  const dates = {
    '2028-03-31': march31,
    '3/31/28': march31,
    '2027-06-10': june10,
    '6/10/27': june10,
  };
  return rows.map((cells) => cells.map((cell) => dates[cell] ?? cell));
}

const SAVED_AS = {
  'with tabs': (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'as UTF-16': (rows) => Buffer.from(`\uFEFF${Papa.unparse(rows, { delimiter: '\t' })}`, 'utf16le'),
  "with an old Mac's line endings": (rows) => Papa.unparse(rows, { newline: '\r' }),
  'under title rows': (rows) =>
    `Cedar Hollow, Station 1, June\n\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'above a total': (rows) => Papa.unparse([...rows, ['-----'], ['Total: 3']]),
  'with its columns reversed': (rows) => Papa.unparse(rows.map((cells) => cells.toReversed())),
  'with months by name': (rows) => Papa.unparse(withDates(rows, 'March 31, 2028', '10-Jun-27')),
  'with the day first': (rows) => Papa.unparse(withDates(rows, '31.03.2028', '10.06.2027')),
  'as .xlsx with date cells': (rows) =>
    aWorkbook({ Roster: withDates(rows, new Date('2028-03-31'), new Date('2027-06-10')) }),
};

describe.each(SAMPLES)('$name', ({ name, encoding, delimiter, members }) => {
  const rows = Papa.parse(legacyHookDecode(sample(name), encoding), { delimiter }).data;

  test('puts its members on the roster', async () => {
    const admin = await anAdmin();

    await apply(admin, sample(name)).expect(200);

    expect((await rosterOf(admin)).map(inBrief)).toEqual(members.toSorted());
  });

  test.each(Object.entries(SAVED_AS))('reads the same when saved %s', async (_way, save) => {
    const { body } = await preview(await anAdmin(), await save(rows));

    expect(body.problems).toEqual([]);
    expect(body.members.map(inBrief)).toEqual(members);
  });

  test('reads the same in capitals', async () => {
    const { body } = await preview(await anAdmin(), Papa.unparse(rows).toUpperCase());

    expect(body.members.map(inBrief).join().toLowerCase()).toBe(members.join().toLowerCase());
  });
});

test('each slip in mistakes.csv is a problem of its row', async () => {
  const { body } = await preview(await anAdmin(), sample('mistakes.csv'));

  expect(body.problems.map(({ row, message }) => `${row}: ${message}`)).toEqual([
    '2: Row 3 has the same address, vances@example.org.',
    '3: Row 2 has the same address, vances@example.org.',
    '4: “june.park.example.org” is not an e-mail address.',
    '5: “2/30/2028” under “EMT expires” is not a date. Write the day that it expires, such as 3/31/2028.',
    '6: “Rope Rescue” is not one of your qualifications. Map it, add it or skip it.',
  ]);
});

test("the heading after Excel's byte-order mark is found, and 6/10/27 is June 10", async () => {
  const { body } = await preview(await anAdmin(), '\uFEFFName,Medic expires\r\nJune Park,6/10/27');

  expect(body.members.map(inBrief)).toEqual(['June Park <> member: medic to 2027-06-10']);
});
