import { formatDate, groupBy } from '@rigseat/domain';
import type { HoursRow, HoursTotals, ReportFilter } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { roundHours, sumOf } from './figures';
import { listMemberHours, listMonthTotals, type MemberHours } from './hoursQueries';
import { type Listing, rowsFrom } from './listing';

type JudgedMonth = { month: string; name: string; shortfallOf(memberId: string): number };

export async function listHours(
  tx: Tx,
  filter: ReportFilter,
): Promise<Listing<HoursRow, HoursTotals>> {
  const members = await listMemberHours(tx, filter);
  const months = await judgeMonths(tx, filter);
  const rows = members.map((member) => presentMember(member, months));
  return {
    totals: {
      scheduledHours: roundHours(sumOf(members, 'scheduledHours')),
      workedHours: roundHours(sumOf(members, 'workedHours')),
      homeHours: roundHours(sumOf(members, 'homeHours')),
      shortMembers: rows.filter(({ shortHours }) => shortHours !== null).length,
    },
    rowCount: rows.length,
    rows: rowsFrom(rows),
  };
}

/** As on the phone, a whole month's scheduled station hours count. A month with no shifts asks for none. */
async function judgeMonths(tx: Tx, filter: ReportFilter): Promise<JudgedMonth[]> {
  const minimum = tx.department.monthlyMinimumHours;
  if (minimum === null) return [];

  const byMonth = groupBy(await listMonthTotals(tx, filter), ({ month }) => month);
  return [...byMonth].map(([month, totals]) => {
    const hoursByMember = new Map(totals.map(({ memberId, hours }) => [memberId, hours]));
    return {
      month,
      name: formatDate(month, 'shortMonthAndYear'),
      shortfallOf: (memberId) => roundHours(minimum - (hoursByMember.get(memberId) ?? 0)),
    };
  });
}

function presentMember(
  { id, firstMonth, ...member }: MemberHours,
  months: JudgedMonth[],
): HoursRow {
  // Those who cannot take a spot are not held to the minimum.
  const shortfalls = (member.status === 'Active' ? months : [])
    .filter(({ month }) => !firstMonth || month >= firstMonth)
    .map(({ name, shortfallOf }) => ({ name, hours: shortfallOf(id) }))
    .filter(({ hours }) => hours > 0);
  const isShort = shortfalls.length > 0;
  return {
    ...member,
    scheduledHours: roundHours(member.scheduledHours),
    workedHours: roundHours(member.workedHours),
    homeHours: roundHours(member.homeHours),
    shortHours: isShort ? roundHours(sumOf(shortfalls, 'hours')) : null,
    shortMonths: isShort ? shortfalls.map(({ name }) => name).join(', ') : null,
  };
}
