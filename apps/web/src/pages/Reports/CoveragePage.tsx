import { SimpleGrid } from '@mantine/core';
import { CalendarX } from 'lucide-react';
import type { ReactNode } from 'react';

import { COVERAGE_GROUPS, coverageReport, type CoverageRow } from '@rigseat/domain/admin';

import { BarsCard } from './BarsCard';
import { Figures } from './Figures';
import { ReportPage } from './ReportPage';

/** The worst first, but weekdays in their own order. */
function barsOf(rows: CoverageRow[], group: CoverageRow['by']): { name: string; value: number }[] {
  const bars = rows.flatMap(({ by, name, percent }) =>
    by === group && percent !== null ? [{ name, value: percent }] : [],
  );
  return group === 'Weekday' ? bars : bars.sort((a, b) => a.value - b.value);
}

export function CoveragePage(): ReactNode {
  return (
    <ReportPage
      description="How many of the required spots’ hours have an eligible member on them."
      empty={{ icon: CalendarX, title: 'No station shifts start on these days' }}
      footnote="Ineligible hours are held by someone who no longer qualifies, such as a medic whose card runs out first. A part shift counts by its hours. A spot that needs two qualifications counts under both. Home Shifts are left out."
      report={coverageReport}
    >
      {({ totals, rows }) => (
        <>
          <Figures
            figures={[
              { label: 'Covered', value: totals.percent, unit: '%' },
              { label: 'Required', value: totals.requiredHours, unit: ' h' },
              { label: 'Filled', value: totals.filledHours, unit: ' h' },
              { label: 'Open', value: totals.openHours, unit: ' h', tone: 'danger' },
              { label: 'Ineligible', value: totals.ineligibleHours, unit: ' h', tone: 'danger' },
            ]}
          />
          <SimpleGrid cols={{ base: 1, lg: 3 }} spacing="sm">
            {COVERAGE_GROUPS.map((group) => (
              <BarsCard
                bars={barsOf(rows, group)}
                key={group}
                title={`By ${group.toLowerCase()}`}
                unit="%"
              />
            ))}
          </SimpleGrid>
        </>
      )}
    </ReportPage>
  );
}
