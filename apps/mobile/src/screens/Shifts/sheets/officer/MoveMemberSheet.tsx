import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { BottomSheet, IconLine, QueryFallback, SpotHeading } from '@/components/molecules';
import { useMemberChoices } from '@/hooks/staffing/usePlacement';
import { isRuledOut } from '@/utils/spots/memberChoices';
import { scheduleChanged } from '@rigseat/domain';

import type { StepProps } from '../types';
import { PlacementSheet } from './PlacementSheet';

type Props = StepProps & { person: { id: string; displayName: string } };

/** Asks the server whether one member may move to a spot, then confirms the move or says why not. */
export function MoveMemberSheet({ person, ...step }: Props): ReactNode {
  const query = useMemberChoices(step.spot.id);
  const member = query.data?.members.find(({ id }) => id === person.id);

  if (member && !isRuledOut(member)) return <PlacementSheet member={member} {...step} />;

  const refusal = member?.refusal ?? scheduleChanged();
  return (
    <BottomSheet onClose={step.onBack} title="Move this member?">
      <SpotHeading spot={step.spot} />
      {query.data ? (
        <IconLine icon={Lock} text={`${person.displayName}: ${refusal.message}`} tone="danger" />
      ) : (
        <QueryFallback query={query} skeletonHeights={[120, 44]} />
      )}
    </BottomSheet>
  );
}
