import { Info } from 'luxon';

import { qualificationName } from '@rigseat/domain';
import type { Coverage, CoverageRow, ReportFilter } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { listSpotTotals, type SpotTotal } from './coverageQueries';
import { roundHours, sumOf } from './figures';
import { type Listing, rowsFrom } from './listing';

type Group = Pick<CoverageRow, 'by' | 'name'> & { holds(total: SpotTotal): boolean };

const WEEKDAYS = Info.weekdays('long', { locale: 'en-US' });
const { compare: byName } = new Intl.Collator('en-US', { numeric: true });

export async function listCoverage(
  tx: Tx,
  filter: ReportFilter,
): Promise<Listing<CoverageRow, Coverage>> {
  const totals = await listSpotTotals(tx, filter);
  const rows = groupsOf(tx, totals)
    .filter(({ holds }) => totals.some(holds))
    .map(({ by, name, holds }) => ({ by, name, ...coverageOf(totals.filter(holds)) }));
  return { totals: coverageOf(totals), rowCount: rows.length, rows: rowsFrom(rows) };
}

/** A spot that needs two qualifications counts under both. */
function groupsOf(tx: Tx, totals: SpotTotal[]): Group[] {
  const stations = [...new Set(totals.map(({ station }) => station))].sort(byName);
  const keys = [...new Set(totals.flatMap(({ requiredQuals }) => requiredQuals))].sort(byName);
  return [
    ...stations.map((name): Group => ({
      by: 'Station',
      name,
      holds: ({ station }) => station === name,
    })),
    ...WEEKDAYS.map((name, index): Group => ({
      by: 'Weekday',
      name,
      holds: ({ weekday }) => weekday === index + 1,
    })),
    ...keys.map((key): Group => ({
      by: 'Qualification',
      name: qualificationName(key, tx.department.qualifications),
      holds: ({ requiredQuals }) => requiredQuals.includes(key),
    })),
    {
      by: 'Qualification',
      name: 'None needed',
      holds: ({ requiredQuals }) => requiredQuals.length === 0,
    },
  ];
}

function coverageOf(totals: SpotTotal[]): Coverage {
  const filledHours = roundHours(sumOf(totals, 'filledHours'));
  const openHours = roundHours(sumOf(totals, 'openHours'));
  const requiredHours = roundHours(filledHours + openHours);
  return {
    requiredHours,
    filledHours,
    openHours,
    // The open share is rounded up, so that only full coverage reads as 100.
    percent: requiredHours > 0 ? (1000 - Math.ceil((1000 * openHours) / requiredHours)) / 10 : null,
    optionalHours: roundHours(sumOf(totals, 'optionalHours')),
  };
}
