import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';

import { BlankSlate, ChoiceRow, SpotHeading, WriteButton } from '@/components/molecules';
import { ListSheet } from '@/components/templates';
import { useDepartment } from '@/context/DepartmentContext';
import { type Partner, useSwapChoices } from '@/hooks/trades/useTradeLookups';
import { useOfferSpot } from '@/hooks/trades/useTradeWrites';
import { joinFacts } from '@/utils/joinFacts';
import { formatDay, formatHours } from '@rigseat/domain';

import type { StepProps } from '../types';
import { StillYoursNote } from './StillYoursNote';

type Props = StepProps & { partner: Partner };

export function SwapSheet({ spot, partner, onBack, onDone }: Props): ReactNode {
  const { timezone } = useDepartment();
  const query = useSwapChoices(spot, partner.id);
  const offer = useOfferSpot();
  const [returnSpotId, setReturnSpotId] = useState<string | null>(null);
  const body = {
    spotId: spot.id,
    start: spot.start,
    end: spot.end,
    toMemberId: partner.id,
    returnSpotId,
  };

  return (
    <ListSheet
      empty={
        <BlankSlate
          hint="They hold no shift that you could take in return. Try someone else."
          icon={CalendarX}
          title="Nothing to swap for"
        />
      }
      footer={
        <WriteButton
          disabled={returnSpotId === null}
          label="Offer swap"
          onPress={() => offer.run(body, onDone)}
          write={offer}
        />
      }
      header={
        <>
          <SpotHeading spot={spot} />
          <StillYoursNote takerName={partner.displayName} />
        </>
      }
      headingOf={() => 'Choose the shift that you take'}
      items={query.data?.spots}
      keyOf={(theirs) => theirs.id}
      onClose={onBack}
      query={query}
      renderItem={(theirs) => (
        <ChoiceRow
          isChosen={theirs.id === returnSpotId}
          onPress={() => setReturnSpotId(theirs.id)}
          subtitle={joinFacts(theirs.label, formatHours(theirs, timezone), theirs.station)}
          title={joinFacts(formatDay(theirs.start, timezone), theirs.shiftName)}
        />
      )}
      title="Offer a swap"
    />
  );
}
