import { downloadReport } from '@/data/services/reports';
import { saveFile } from '@/utils/saveFile';
import { downloadName, type DownloadQuery } from '@rigseat/domain/admin';

import { useWrite, type Write } from '../useWrite';

export function useReportDownload(name: string): Write<DownloadQuery> {
  return useWrite<DownloadQuery>({
    send: async (api, query) =>
      saveFile(downloadName(name, query), await downloadReport(api, name, query)),
    refreshes: false,
  });
}
