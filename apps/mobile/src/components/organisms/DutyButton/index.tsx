import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { InlineRefusal } from '@/components/molecules';
import { useClockIn } from '@/hooks/duty/useClockIn';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import type { Instant, SpotSummary } from '@rigseat/domain';

type Props = { assignment: SpotSummary & { clockedInAt?: Instant | null }; variant?: 'outlined' };

/** "Clock in", and "File report" after that. Show it only while the assignment has a duty action. */
export function DutyButton({ assignment, variant }: Props): ReactNode {
  const navigation = useStackNavigation();
  const clockIn = useClockIn();
  const { shiftName, clockedInAt } = assignment;

  if (clockedInAt) {
    return (
      <Button
        accessibilityHint={shiftName}
        label="File report"
        onPress={() => navigation.navigate('ReportForm', { spot: assignment, clockedInAt })}
        variant={variant}
      />
    );
  }

  return (
    <>
      <Button
        accessibilityHint={shiftName}
        busy={clockIn.isBusy}
        disabled={clockIn.isOffline}
        label="Clock in"
        onPress={() => clockIn.run(assignment)}
        variant={variant}
      />
      <InlineRefusal error={clockIn.error} />
    </>
  );
}
