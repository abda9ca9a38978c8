import { keepPreviousData } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';
import { fetchReport } from '@/data/services/reports';
import type { Report, ReportAnswer, ReportQuery } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';

export function useReport<Row, Totals>(
  report: Report<Row, Totals>,
  query: ReportQuery,
): Read<ReportAnswer<Row, Totals>> {
  return useRead<ReportAnswer<Row, Totals>>({
    queryKey: queryKeys.report(report.name, query),
    read: (api) => fetchReport(api, report, query),
    placeholderData: keepPreviousData,
  });
}
