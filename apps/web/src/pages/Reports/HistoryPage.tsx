import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';

import { historyReport } from '@rigseat/domain/admin';

import { ReportPage } from './ReportPage';

export function HistoryPage(): ReactNode {
  return (
    <ReportPage
      description="Who changed what, and why, newest first."
      empty={{ icon: ScrollText, title: 'Nothing was changed on these days' }}
      report={historyReport}
    />
  );
}
