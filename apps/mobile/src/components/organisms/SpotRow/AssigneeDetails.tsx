import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { IconLine } from '@/components/molecules';
import { useCurrentMember } from '@/context/DepartmentContext';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import type { OpenSheet } from '@/utils/spots/spotActions';

import { ClockInStatus } from './ClockInStatus';
import { OwnActions } from './OwnActions';
import { OwnTrade } from './OwnTrade';
import { TradeButton } from './TradeButton';

type Props = { spot: FilledSpot; onOpen: OpenSheet };

/** What stands under an assignee's name, which depends on who is looking. */
export function AssigneeDetails({ spot, onOpen }: Props): ReactNode {
  const { memberId, isOfficer } = useCurrentMember();
  const { offer } = spot;
  const isMine = spot.assigneeId === memberId;
  const isInTrade = isMine || offer?.toMemberId === memberId;

  return (
    <>
      {spot.flag !== undefined && <IconLine icon={TriangleAlert} text={spot.flag} tone="warning" />}
      {(isMine || isOfficer) && <ClockInStatus spot={spot} />}
      {isMine && <OwnActions onOpen={onOpen} spot={spot} />}
      {offer && isInTrade && <OwnTrade offer={offer} onOpen={onOpen} spot={spot} />}
      {offer?.state === 'offered' && !isInTrade && (
        <TradeButton
          action="pick-up"
          onOpen={onOpen}
          refusal={offer.refusal}
          trade={{ id: offer.tradeId, spot, returnSpot: null }}
        />
      )}
    </>
  );
}
