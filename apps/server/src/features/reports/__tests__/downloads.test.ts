import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import { world } from '../../../../test/harness';
import { inDepartment } from '../../../db/transaction';
import { claimLargeDownload } from '../queries';
import { aRoster, fillHistory, workDay } from './builders';

const FORMULA_NOTE = '=SUM(A1,\n"2")<script>alert(1)</script>';

const parseCsv = (file) => Papa.parse(file.toString(), { skipEmptyLines: true }).data;

/** One member, who shows in every report. */
async function aMemberNamed(displayName) {
  const roster = await aRoster(
    {},
    { displayName, qualifications: ['medic'], certifications: { medic: '2027-06-20' } },
  );
  const { department, june } = roster;
  const missed = await department.spotHeldBy(june, { station: displayName });
  await june.post('/trades', { spotId: missed.id });
  await workDay(department, june, '2027-06-14', { callCount: 3, notes: FORMULA_NOTE });
  return roster;
}

describe.each([
  'hours',
  'coverage',
  'shift-reports',
  'missed-clock-ins',
  'trades',
  'certifications',
  'history',
])('in %s, the name =1+1', (name) => {
  test('stays text in the CSV', async () => {
    const { download } = await aMemberNamed('=1+1');

    const { body } = await download(name, 'csv');

    expect(parseCsv(body).flat()).toContain("'=1+1");
  });

  test('stays text in the workbook', async () => {
    const { download } = await aMemberNamed('=1+1');

    const { body } = await download(name, 'xlsx');

    expect((await readSheet(body)).flat()).toContain('=1+1');
    expect(strFromU8(unzipSync(body)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  });
});

test('a note that holds a formula of two lines stays one cell of text in a CSV', async () => {
  const { download } = await aMemberNamed('June');

  const [, row] = parseCsv((await download('shift-reports', 'csv')).body);

  expect(row.at(-1)).toBe(`'${FORMULA_NOTE}`);
});

test("a workbook holds numbers, notes as they were typed, and dates on the station's clock", async () => {
  const { download } = await aMemberNamed('June');

  const [, row] = await readSheet((await download('shift-reports', 'xlsx')).body);

  const [start, end] = [new Date('2027-06-14T07:00Z'), new Date('2027-06-14T19:00Z')];
  expect(row).toEqual([start, 'Station 1', 'Day', 'Crew', 'June', end, 3, 'No', FORMULA_NOTE]);
});

test('a CSV begins with the byte-order mark that Excel needs to read accents', async () => {
  const { download } = await aMemberNamed('José Núñez');

  const { body } = await download('hours', 'csv', { search: 'núñez' });

  expect(body.toString()).toBe(
    '\uFEFF"Member","Scheduled","Worked","Home Shift","Short by","Short in","Status"\r\n' +
      '"José Núñez",24,12,0,,,"Active"\r\n',
  );
});

test('a download is named for its report and days', async () => {
  const { download } = await aRoster();

  const { headers } = await download('trades', 'xlsx');

  expect(headers['content-disposition']).toBe(
    'attachment; filename=rigseat-trades-2027-06-01-to-2027-06-30.xlsx',
  );
});

test('a CSV holds every row of a report that is too long for a workbook', async () => {
  const { department, download } = await aRoster();
  await fillHistory(department, 10_001);

  const [, ...rows] = parseCsv((await download('history', 'csv')).body);

  expect(rows).toHaveLength(10_001);
});

test.each([
  ['10,000 rows, and this has 10,001', 10_001, null],
  ['10 million characters', 5000, 'x'.repeat(2000)],
])('a workbook is refused past %s', async (limit, count, reason) => {
  const { department, download } = await aRoster();
  await fillHistory(department, count, reason);

  const { body } = await download('history', 'xlsx').expect(413);

  expect(JSON.parse(body).message).toBe(
    `One .xlsx download holds at most ${limit}. Download the CSV, or choose fewer days.`,
  );
});

test("a large download is refused while another of the department's is being made", async () => {
  const { department, download } = await aRoster();
  await fillHistory(department, 10_001);

  const { status } = await inDepartment(
    world.services,
    { departmentId: department.id },
    async (tx) => {
      await claimLargeDownload(tx);
      return download('history', 'csv');
    },
  );

  expect(status).toBe(429);
});
