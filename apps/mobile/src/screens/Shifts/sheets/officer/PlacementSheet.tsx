import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms';
import { IconLine, SpotHeading } from '@/components/molecules';
import { ReasonSheet } from '@/components/organisms';
import { usePlaceMember } from '@/hooks/staffing/usePlacement';
import { describePost } from '@/utils/spots/memberChoices';
import type { MemberChoice } from '@rigseat/domain';

import type { StepProps } from '../types';

type Props = StepProps & { member: MemberChoice };

/** Confirms an assignment or a move. Passing an hour limit takes a reason. */
export function PlacementSheet({ spot, member, onBack, onDone }: Props): ReactNode {
  const place = usePlaceMember();
  const verb = member.fromSpot ? 'Move' : 'Assign';
  const leaves = member.fromSpot ? `, and leaves ${describePost(member.fromSpot)} open` : '';

  return (
    <ReasonSheet
      confirmLabel={member.canOverride ? `Override and ${verb.toLowerCase()}` : verb}
      needsReason={member.canOverride}
      onClose={onBack}
      onConfirm={(reason) => place.run({ spot, member, reason }, onDone)}
      title={`${verb} this member?`}
      write={place}
    >
      <SpotHeading spot={spot} />
      <AppText tone="quiet">{`${member.displayName} takes this spot${leaves}.`}</AppText>
      {member.refusal && (
        <IconLine icon={TriangleAlert} text={member.refusal.message} tone="warning" />
      )}
    </ReasonSheet>
  );
}
