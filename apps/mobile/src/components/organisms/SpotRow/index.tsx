import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Avatar, Button, Column, IconAvatar, Pill } from '@/components/atoms';
import { IconLine, InlineRefusal, ListRow } from '@/components/molecules';
import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import { useSignUp } from '@/hooks/shifts/useSignUp';
import { joinFacts } from '@/utils/joinFacts';
import { describeNeeds } from '@/utils/shifts';
import { formatHours, type Shift, type Spot } from '@rigseat/domain';

import { ClockInStatus } from './ClockInStatus';

type Props = { shift: Shift; spot: Spot };

export function SpotRow({ shift, spot }: Props): ReactNode {
  const department = useDepartment();
  const member = useCurrentMember();
  const signUp = useSignUp();

  const isMine = spot.assigneeId === member.memberId;
  const isPart = spot.start !== shift.start || spot.end !== shift.end;
  const needs = describeNeeds(spot, department);
  const facts = joinFacts(
    isPart && formatHours(spot, department.timezone),
    needs !== '' && needs !== spot.label && `needs ${needs}`,
  );

  return (
    <Column gap="sm">
      {spot.assigneeName === null ? (
        <ListRow
          leading={<IconAvatar dashed icon={Plus} tone={spot.required ? 'danger' : 'quiet'} />}
          subtitle={joinFacts(spot.required ? 'Open' : 'Optional', facts)}
          title={spot.label}
          trailing={
            <Button
              accessibilityHint={spot.label}
              busy={signUp.isBusy}
              disabled={signUp.isOffline}
              label="Sign up"
              lockedReason={spot.refusal?.message}
              onPress={() => signUp.run({ spotId: spot.id })}
            />
          }
        />
      ) : (
        <ListRow
          leading={<Avatar name={spot.assigneeName} />}
          subtitle={joinFacts(isMine && 'You', spot.label, facts)}
          title={spot.assigneeName}
          trailing={
            spot.offer && (
              <Pill
                label={spot.offer.state === 'offered' ? 'Giving away' : 'Trade pending'}
                tone="warning"
              />
            )
          }
        />
      )}
      {spot.flag !== undefined && <IconLine icon={TriangleAlert} text={spot.flag} tone="warning" />}
      {spot.assigneeId !== null && (isMine || member.isOfficer) && <ClockInStatus spot={spot} />}
      {!isMine && <InlineRefusal error={signUp.error} />}
    </Column>
  );
}
