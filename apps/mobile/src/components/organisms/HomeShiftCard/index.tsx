import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import { Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Button, Card, IconAvatar } from '@/components/atoms';
import { InlineRefusal, ListRow } from '@/components/molecules';
import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import { useSignUp } from '@/hooks/shifts/useSignUp';
import { joinFacts } from '@/utils/joinFacts';
import { openSpotsOf } from '@/utils/shifts';
import { spotsOf } from '@/utils/spots/shiftSpots';
import type { OpenSheet } from '@/utils/spots/spotActions';
import { formatHours, type Shift } from '@rigseat/domain';

import { SpotRow } from '../SpotRow';

const TITLE_WIDTH = 140;

type Props = { shift: Shift; onView: () => void; onOpen: OpenSheet };

/** A Home Shift, offered beside the station shift that it overlaps. */
export function HomeShiftCard({ shift, onView, onOpen }: Props): ReactNode {
  const { timezone } = useDepartment();
  const { memberId } = useCurrentMember();
  const signUp = useSignUp();

  const onCall = shift.spots.flatMap((spot) => spot.assigneeName ?? []).join(', ');
  const ownSpots = spotsOf(shift).filter((spot) => spot.assigneeId === memberId);
  const openSpots = ownSpots.length > 0 ? [] : openSpotsOf(shift);
  const offered = openSpots.find((spot) => spot.refusal === null) ?? openSpots[0];

  return (
    <Card>
      <ListRow
        leading={<IconAvatar icon={House} />}
        opens={{ icon: ChevronRight, hint: 'Opens the Home Shift', onPress: onView }}
        subtitle={joinFacts(formatHours(shift, timezone), onCall || 'Nobody yet')}
        textWidth={TITLE_WIDTH}
        title="Respond from home"
        trailing={
          offered && (
            <Button
              accessibilityHint="Home Shift"
              busy={signUp.isBusy}
              disabled={signUp.isOffline}
              label="Sign up"
              lockedReason={offered.refusal?.message}
              onPress={() =>
                signUp.run({ spotId: offered.id, start: offered.start, end: offered.end })
              }
              variant="outlined"
            />
          )
        }
      />
      {ownSpots.length === 0 && <InlineRefusal error={signUp.error} />}
      {ownSpots.map((spot) => (
        <Fragment key={spot.id}>
          <Divider bold />
          <SpotRow onOpen={onOpen} shift={shift} spot={spot} />
        </Fragment>
      ))}
    </Card>
  );
}
