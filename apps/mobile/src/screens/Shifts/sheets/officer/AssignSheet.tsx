import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';

import { Avatar, Icon } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useMemberChoices } from '@/hooks/staffing/usePlacement';
import { joinFacts } from '@/utils/joinFacts';
import { describePost, isRuledOut } from '@/utils/spots/memberChoices';
import type { MemberChoice } from '@rigseat/domain';

import { PeopleSheet } from '../PeopleSheet';
import type { SheetProps } from '../types';
import { PlacementSheet } from './PlacementSheet';

function groupOf({ refusal, fromSpot, canOverride }: MemberChoice): string {
  if (!refusal) return fromSpot ? 'On duty, and can be moved' : 'Free';
  return canOverride ? 'Only with an override' : "Can't take it";
}

export function AssignSheet({ spot, onClose }: SheetProps): ReactNode {
  const query = useMemberChoices(spot.id);
  const [chosen, setChosen] = useState<MemberChoice | null>(null);

  if (chosen)
    return (
      <PlacementSheet member={chosen} onBack={() => setChosen(null)} onDone={onClose} spot={spot} />
    );

  function renderChoice(member: MemberChoice): ReactNode {
    const facts = joinFacts(
      member.refusal?.message,
      member.fromSpot && !isRuledOut(member) && `Now ${describePost(member.fromSpot)}`,
    );
    return (
      <ListRow
        disabled={isRuledOut(member)}
        leading={<Avatar name={member.displayName} />}
        onPress={() => setChosen(member)}
        subtitle={facts || undefined}
        title={member.displayName}
        trailing={<Icon icon={isRuledOut(member) ? Lock : ChevronRight} />}
      />
    );
  }

  return (
    <PeopleSheet
      headingOf={groupOf}
      onClose={onClose}
      people={query.data?.members}
      query={query}
      renderItem={renderChoice}
      spot={spot}
      title="Assign a member"
    />
  );
}
