import { qualificationName, WEEKDAYS } from '@rigseat/domain';
import {
  compareNames,
  type Coverage,
  type CoverageRow,
  type ReportFilter,
} from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { listSpotTotals, type SpotTotal } from './coverageQueries';
import { roundHours, sumOf } from './figures';
import { type Listing, rowsFrom } from './listing';

type Group = Pick<CoverageRow, 'by' | 'name'> & { holds(total: SpotTotal): boolean };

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
  const stations = [...new Set(totals.map(({ station }) => station))].sort(compareNames);
  const keys = [...new Set(totals.flatMap(({ requiredQuals }) => requiredQuals))].sort(
    compareNames,
  );
  return [
    ...stations.map((name): Group => ({
      by: 'Station',
      name,
      holds: ({ station }) => station === name,
    })),
    ...WEEKDAYS.map(({ number, fullName }): Group => ({
      by: 'Weekday',
      name: fullName,
      holds: ({ weekday }) => weekday === number,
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
  const ineligibleHours = roundHours(sumOf(totals, 'ineligibleHours'));
  const gapHours = roundHours(openHours + ineligibleHours);
  const requiredHours = roundHours(filledHours + gapHours);
  return {
    requiredHours,
    filledHours,
    openHours,
    ineligibleHours,
    // The gaps' share is rounded up, so that only full coverage reads as 100.
    percent: requiredHours > 0 ? (1000 - Math.ceil((1000 * gapHours) / requiredHours)) / 10 : null,
    optionalHours: roundHours(sumOf(totals, 'optionalHours')),
  };
}
