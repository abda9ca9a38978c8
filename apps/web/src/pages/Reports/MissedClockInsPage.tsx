import { AlarmClockCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { missedClockInsReport } from '@rigseat/domain/admin';

import { BarsCard } from './BarsCard';
import { Figures } from './Figures';
import { ReportPage } from './ReportPage';

export function MissedClockInsPage(): ReactNode {
  return (
    <ReportPage
      description="Station spots that ended with no clock-in from the member who held them."
      empty={{ icon: AlarmClockCheck, title: 'Nobody missed a clock-in on these days' }}
      footnote="An officer can add a forgotten clock-in from the shift in the phone app. Home Shifts need none."
      report={missedClockInsReport}
    >
      {({ totals, rowCount }) => (
        <>
          <Figures
            figures={[
              { label: 'Missed', value: rowCount, tone: 'warning' },
              { label: 'Members', value: totals.members.length },
              { label: 'Not counted as worked', value: totals.hours, unit: ' h' },
            ]}
          />
          <BarsCard
            bars={totals.members.map(({ name, missed }) => ({ name, value: missed }))}
            title="Most missed"
          />
        </>
      )}
    </ReportPage>
  );
}
