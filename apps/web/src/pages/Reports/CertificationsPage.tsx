import { BadgeCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { certificationsReport } from '@rigseat/domain/admin';

import { Figures } from './Figures';
import { ReportPage } from './ReportPage';

export function CertificationsPage(): ReactNode {
  return (
    <ReportPage
      description="Those that expire on these days, and the shifts that they put at risk."
      empty={{ icon: BadgeCheck, title: 'No certification expires on these days' }}
      footnote="While the days include today, those that have already expired are listed too. A shift is not at risk if another of the member’s certifications covers it."
      looksAhead
      report={certificationsReport}
    >
      {({ totals }) => (
        <Figures
          figures={[
            { label: 'About to expire', value: totals.expiring, tone: 'warning' },
            { label: 'Already expired', value: totals.expired, tone: 'danger' },
            { label: 'Members', value: totals.members },
          ]}
        />
      )}
    </ReportPage>
  );
}
