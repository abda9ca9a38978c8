import type { ReactNode } from 'react';

import { AppText, Card, FillBar, Row } from '@/components/atoms';
import { useMonthHours } from '@/hooks/duty/useMyShifts';
import { joinFacts } from '@/utils/joinFacts';
import { formatDate, formatDuration, HOUR } from '@rigseat/domain';

function describeHours(hours: number): string {
  return hours === 0 ? '0 h' : formatDuration(Math.round(hours * HOUR));
}

/** This month's hours, against the department's minimum if it has one. */
export function HoursCard(): ReactNode {
  const { data } = useMonthHours();
  if (!data) return null;

  const { month, stationHours, homeHours, minimumHours } = data;
  const shortfall = (minimumHours ?? 0) - stationHours;
  const standing =
    shortfall > 0 ? `${describeHours(shortfall)} short` : `${minimumHours} h minimum met`;

  return (
    <Card gap="sm">
      <Row accessible spread wrap>
        <AppText variant="label">{formatDate(month, 'month')} hours</AppText>
        <AppText variant="strong">
          {describeHours(stationHours)}
          {shortfall > 0 && ` of ${minimumHours} h`}
        </AppText>
      </Row>
      {minimumHours !== null && (
        <FillBar color="accentMark" filled={stationHours} total={minimumHours} />
      )}
      <AppText tone="quiet" variant="caption">
        {joinFacts('Worked and scheduled', minimumHours !== null && standing)}
      </AppText>
      {homeHours > 0 && (
        <Row accessible spread wrap>
          <AppText tone="quiet" variant="label">
            Home Shifts
          </AppText>
          <AppText tone="quiet" variant="strong">
            {describeHours(homeHours)}
          </AppText>
        </Row>
      )}
    </Card>
  );
}
