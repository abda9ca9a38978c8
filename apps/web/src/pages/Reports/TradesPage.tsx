import { ArrowLeftRight } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Tone } from '@/assets/theme';
import { Pill } from '@/components/atoms';
import { tradesReport, type TradesRow } from '@rigseat/domain/admin';

import { Figures } from './Figures';
import { ReportPage } from './ReportPage';

const TONES: Record<TradesRow['state'], Tone> = {
  Offered: 'accent',
  Pending: 'warning',
  Completed: 'success',
  Cancelled: 'quiet',
};

export function TradesPage(): ReactNode {
  return (
    <ReportPage
      cells={{ state: ({ state }) => <Pill tone={TONES[state]}>{state}</Pill> }}
      description="Giveaways and swaps of the spots that start on these days."
      empty={{ icon: ArrowLeftRight, title: 'No spot on these days was offered' }}
      footnote="An offer that is still open when its shift starts is cancelled."
      report={tradesReport}
    >
      {({ totals }) => (
        <Figures
          figures={[
            { label: 'Completed', value: totals.completed },
            { label: 'Waiting for approval', value: totals.pending, tone: 'warning' },
            { label: 'Still offered', value: totals.offered },
            { label: 'Cancelled', value: totals.cancelled },
          ]}
        />
      )}
    </ReportPage>
  );
}
