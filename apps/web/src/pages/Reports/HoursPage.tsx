import { Clock } from 'lucide-react';
import type { ReactNode } from 'react';

import { useSession } from '@/context/SessionContext';
import { hoursReport } from '@rigseat/domain/admin';

import { BarsCard } from './BarsCard';
import { Figures } from './Figures';
import { ReportPage } from './ReportPage';

const COUNTING =
  'A spot counts on the day when it starts. Worked hours run from clock-in to the reported end or, without one, to the end of the spot.';
const MINIMUM =
  'The minimum is judged on an active member’s scheduled station hours, over the whole of each month that these days touch, from the month when they were added.';

const withoutMinimum = {
  ...hoursReport,
  columns: hoursReport.columns.filter(({ key }) => key !== 'shortHours' && key !== 'shortMonths'),
};

export function HoursPage(): ReactNode {
  const minimum = useSession().department.monthlyMinimumHours;

  return (
    <ReportPage
      description="Each member’s station hours, scheduled and worked, with Home Shifts apart."
      empty={{ icon: Clock, title: 'Nobody is on the roster' }}
      footnote={minimum === null ? COUNTING : `${COUNTING} ${MINIMUM}`}
      report={minimum === null ? withoutMinimum : hoursReport}
    >
      {({ totals, rows }) => (
        <>
          <Figures
            figures={[
              { label: 'Scheduled', value: totals.scheduledHours, unit: ' h' },
              { label: 'Worked', value: totals.workedHours, unit: ' h' },
              { label: 'Home Shift', value: totals.homeHours, unit: ' h' },
              {
                label: `Members short of ${minimum} h a month`,
                value: minimum === null ? null : totals.shortMembers,
                tone: 'warning',
              },
            ]}
          />
          <BarsCard
            bars={rows
              .map(({ member, scheduledHours }) => ({ name: member, value: scheduledHours }))
              .filter(({ value }) => value > 0)
              .sort((a, b) => b.value - a.value)}
            title="Most scheduled hours"
            unit=" h"
          />
        </>
      )}
    </ReportPage>
  );
}
