import { Readable } from 'node:stream';
import { z } from 'zod';

import {
  certificationsReport,
  coverageReport,
  downloadQuerySchema,
  historyReport,
  hoursReport,
  missedClockInsReport,
  type Report,
  REPORT_PAGE_SIZE,
  reportAnswerSchema,
  type ReportFilter,
  reportQuerySchema,
  type ReportRow,
  shiftReportsReport,
  tradesReport,
} from '@rigseat/domain/admin';

import { planForReports } from '../../db/planning';
import type { Tx } from '../../db/transaction';
import { departmentRoute, type Route } from '../../http/route';
import { listCertifications } from './certifications';
import { listCoverage } from './coverage';
import { type Download, makeDownload } from './download';
import { listHistory } from './historyQueries';
import { listHours } from './hours';
import type { Listing } from './listing';
import { listMissedClockIns } from './missedClockInQueries';
import { listShiftReports } from './shiftReportQueries';
import { listTrades } from './trades';

function routesOf<Row extends ReportRow, Totals>(
  report: Report<Row, Totals>,
  list: (tx: Tx, filter: ReportFilter) => Promise<Listing<Row, Totals>>,
): Route[] {
  return [
    departmentRoute({
      method: 'get',
      path: `/reports/${report.name}`,
      access: 'officer',
      summary: `Reads ${report.isPaged ? 'a page' : 'all'} of the report “${report.title}”`,
      query: reportQuerySchema,
      answer: reportAnswerSchema(report),
      async handle({ tx, query }) {
        await planForReports(tx.db);
        const { totals, rowCount, rows } = await list(tx, query);
        const pageSize = report.isPaged ? REPORT_PAGE_SIZE : rowCount;
        return { totals, rowCount, rows: await rows.read((query.page - 1) * pageSize, pageSize) };
      },
    }),
    departmentRoute({
      method: 'get',
      path: `/reports/${report.name}/download`,
      access: 'officer',
      summary: `Gives the report “${report.title}” as a CSV or .xlsx file`,
      query: downloadQuerySchema,
      answer: z.custom<Download>(),
      async handle({ tx, query }) {
        await planForReports(tx.db);
        return makeDownload(tx, report, await list(tx, query), query);
      },
      send: (response, { name, chunks }) => Readable.from(chunks).pipe(response.attachment(name)),
    }),
  ];
}

export const reportRoutes: Route[] = [
  ...routesOf(hoursReport, listHours),
  ...routesOf(coverageReport, listCoverage),
  ...routesOf(shiftReportsReport, listShiftReports),
  ...routesOf(missedClockInsReport, listMissedClockIns),
  ...routesOf(tradesReport, listTrades),
  ...routesOf(certificationsReport, listCertifications),
  ...routesOf(historyReport, listHistory),
];
