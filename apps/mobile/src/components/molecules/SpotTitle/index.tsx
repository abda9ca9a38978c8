import type { ReactNode } from 'react';

import { AppText, Column } from '@/components/atoms';
import { joinFacts } from '@/utils/joinFacts';
import { formatDay, formatHours, type SpotSummary } from '@rigseat/domain';

type Props = { spot: SpotSummary; zone: string; detail?: string };

/** Says which spot a screen is about. */
export function SpotTitle({ spot, zone, detail }: Props): ReactNode {
  return (
    <Column accessible gap="xxs">
      <AppText variant="cardTitle">{joinFacts(spot.shiftName, spot.label)}</AppText>
      <AppText tone="quiet" variant="caption">
        {joinFacts(formatDay(spot.start, zone), formatHours(spot, zone), spot.station)}
      </AppText>
      {detail !== undefined && (
        <AppText tone="quiet" variant="caption">
          {detail}
        </AppText>
      )}
    </Column>
  );
}
