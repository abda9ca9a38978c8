import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';

import { Button, Card, IconAvatar } from '@/components/atoms';
import { InlineRefusal, ListRow } from '@/components/molecules';
import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import { useSignUp } from '@/hooks/shifts/useSignUp';
import { joinFacts } from '@/utils/joinFacts';
import { isOnShift, openSpotsOf } from '@/utils/shifts';
import { formatHours, type Shift } from '@rigseat/domain';

type Props = { shift: Shift; onOpen: () => void };

/** A Home Shift, offered beside the station shift that it overlaps. */
export function HomeShiftCard({ shift, onOpen }: Props): ReactNode {
  const { timezone } = useDepartment();
  const { memberId } = useCurrentMember();
  const signUp = useSignUp();

  const onCall = shift.spots.flatMap((spot) => spot.assigneeName ?? []).join(', ');
  const openSpots = isOnShift(shift, memberId) ? [] : openSpotsOf(shift);
  const offered = openSpots.find((spot) => spot.refusal === null) ?? openSpots[0];

  return (
    <Card>
      <ListRow
        leading={<IconAvatar icon={House} />}
        subtitle={joinFacts(formatHours(shift, timezone), onCall || 'Nobody yet')}
        title="Respond from home"
        trailing={
          offered ? (
            <Button
              accessibilityHint="Home Shift"
              busy={signUp.isBusy}
              disabled={signUp.isOffline}
              label="Sign up"
              lockedReason={offered.refusal?.message}
              onPress={() => signUp.run({ spotId: offered.id })}
              variant="outlined"
            />
          ) : (
            <Button
              accessibilityHint="Home Shift"
              label="View"
              onPress={onOpen}
              variant="outlined"
            />
          )
        }
      />
      <InlineRefusal error={signUp.error} />
    </Card>
  );
}
