import type { ReactNode } from 'react';

import { Button, Pill } from '@/components/atoms';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import type { SpotOffer } from '@rigseat/domain';

type Props = { spot: FilledSpot };

function nameOffer({ state, isSwap }: SpotOffer): string {
  if (state === 'pending') return 'Trade pending';
  return isSwap ? 'Swap offered' : 'Giving away';
}

/** What stands beside an assignee's name: their offer before the shift, and their report after it. */
export function AssigneeTag({ spot }: Props): ReactNode {
  const navigation = useStackNavigation();

  if (spot.offer) return <Pill label={nameOffer(spot.offer)} tone="warning" />;
  if (!spot.hasReport) return null;
  return (
    <Button
      accessibilityHint={spot.assigneeName}
      label="Read report"
      onPress={() => navigation.navigate('FiledReport', { spot })}
      variant="text"
    />
  );
}
