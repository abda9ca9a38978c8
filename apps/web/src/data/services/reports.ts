import type { DownloadQuery, Report, ReportAnswer, ReportQuery } from '@rigseat/domain/admin';

import type { Api } from '../client';

export async function fetchReport<Row, Totals>(
  api: Api,
  { name }: Report<Row, Totals>,
  params: ReportQuery,
): Promise<ReportAnswer<Row, Totals>> {
  return (await api.get<ReportAnswer<Row, Totals>>(`/reports/${name}`, { params })).data;
}

export async function downloadReport(api: Api, name: string, params: DownloadQuery): Promise<Blob> {
  return (await api.get<Blob>(`/reports/${name}/download`, { params, responseType: 'blob' })).data;
}
