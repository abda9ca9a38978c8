import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Avatar, Button, Column, IconAvatar } from '@/components/atoms';
import { InlineRefusal, ListRow } from '@/components/molecules';
import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import { useSignUp } from '@/hooks/shifts/useSignUp';
import { useSpotActions } from '@/hooks/shifts/useSpotActions';
import { joinFacts } from '@/utils/joinFacts';
import { isFilled, type ShiftSpot } from '@/utils/spots/shiftSpots';
import type { OpenSheet } from '@/utils/spots/spotActions';
import { describeNeeds, formatHours, type Shift } from '@rigseat/domain';

import { AssigneeDetails } from './AssigneeDetails';
import { AssigneeTag } from './AssigneeTag';
import { HelpAnswer } from './HelpAnswer';
import { RequestHelpButton } from './RequestHelpButton';

const NAME_WIDTH = 108;

type Props = { shift: Shift; spot: ShiftSpot; onOpen: OpenSheet };

export function SpotRow({ shift, spot, onOpen }: Props): ReactNode {
  const department = useDepartment();
  const member = useCurrentMember();
  const signUp = useSignUp();
  const hasMenu = useSpotActions(spot).length > 0;

  const isMine = spot.assigneeId === member.memberId;
  const isPart = spot.start !== shift.start || spot.end !== shift.end;
  const needs = describeNeeds(spot, department);
  const facts = joinFacts(
    isPart && formatHours(spot, department.timezone),
    needs !== '' && needs !== spot.label && `needs ${needs}`,
  );
  const menu = hasMenu
    ? {
        icon: ChevronDown,
        hint: 'Shows more actions',
        onPress: () => onOpen({ name: 'menu', spot }),
      }
    : undefined;

  if (isFilled(spot)) {
    return (
      <Column gap="sm">
        <ListRow
          leading={<Avatar name={spot.assigneeName} />}
          opens={menu}
          subtitle={joinFacts(isMine && 'You', spot.label, facts)}
          textWidth={NAME_WIDTH}
          title={spot.assigneeName}
          trailing={<AssigneeTag spot={spot} />}
        />
        {!isMine && <InlineRefusal error={signUp.error} />}
        <AssigneeDetails onOpen={onOpen} spot={spot} />
      </Column>
    );
  }

  return (
    <Column gap="sm">
      <ListRow
        leading={<IconAvatar dashed icon={Plus} tone={spot.required ? 'danger' : 'quiet'} />}
        opens={menu}
        subtitle={joinFacts(spot.required ? 'Open' : 'Optional', facts)}
        title={spot.label}
        trailing={
          <Button
            accessibilityHint={spot.label}
            busy={signUp.isBusy}
            disabled={signUp.isOffline}
            label="Sign up"
            lockedReason={spot.refusal?.message}
            // The hours on screen, since a part may have grown or shrunk by now.
            onPress={() => signUp.run({ spotId: spot.id, start: spot.start, end: spot.end })}
          />
        }
      />
      <InlineRefusal error={signUp.error} />
      {spot.required && spot.refusal === null && <HelpAnswer spotId={spot.id} />}
      {member.isOfficer && spot.required && <RequestHelpButton onOpen={onOpen} spot={spot} />}
    </Column>
  );
}
