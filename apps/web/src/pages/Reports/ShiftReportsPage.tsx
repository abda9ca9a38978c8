import { Switch } from '@mantine/core';
import { ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';

import { shiftReportsReport } from '@rigseat/domain/admin';

import { BarsCard } from './BarsCard';
import { Figures } from './Figures';
import { ReportPage } from './ReportPage';

export function ShiftReportsPage(): ReactNode {
  return (
    <ReportPage
      description="What members filed as they left: calls, notes and equipment issues."
      empty={{ icon: ClipboardList, title: 'No reports to show for these days' }}
      footnote="Each member reports their own calls, so a call that three of them ran counts three times."
      ownFilter={({ only }, change) => (
        <Switch
          checked={only === 'equipment'}
          label="Equipment issues only"
          onChange={({ target }) => change({ only: target.checked ? 'equipment' : undefined })}
        />
      )}
      report={shiftReportsReport}
    >
      {({ totals, rowCount }) => (
        <>
          <Figures
            figures={[
              { label: 'Reports', value: rowCount },
              { label: 'Calls reported', value: totals.calls },
              { label: 'Equipment issues', value: totals.equipmentIssues, tone: 'danger' },
            ]}
          />
          <BarsCard
            bars={totals.stations.map(({ name, calls }) => ({ name, value: calls }))}
            title="Calls reported, by station"
          />
        </>
      )}
    </ReportPage>
  );
}
