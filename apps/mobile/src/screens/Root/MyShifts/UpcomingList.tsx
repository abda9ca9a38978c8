import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { BlankSlate } from '@/components/molecules';
import { AssignmentCard, CountdownCard, DraftCard, HoursCard } from '@/components/organisms';
import { QueryList } from '@/components/templates';
import { useDepartment } from '@/context/DepartmentContext';
import { useDuties } from '@/hooks/duty/useDuties';
import { useUpcomingShifts } from '@/hooks/duty/useMyShifts';
import { useMyDrafts } from '@/hooks/reports/useDrafts';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { monthHeadingOf } from '@/utils/duty/monthHeading';

export function UpcomingList(): ReactNode {
  const navigation = useStackNavigation();
  const { timezone } = useDepartment();
  const query = useUpcomingShifts();
  const { duties, mostPressing } = useDuties();
  const drafts = useMyDrafts();

  return (
    <QueryList
      empty={
        <BlankSlate
          hint="Sign up for an open spot, or pick up a giveaway."
          icon={CalendarPlus}
          title="No upcoming shifts"
        >
          <Button
            label="See the month"
            onPress={() => navigation.navigate('Tabs', { screen: 'Month' })}
            variant="outlined"
          />
        </BlankSlate>
      }
      header={
        <>
          {mostPressing && <CountdownCard duty={mostPressing} />}
          {drafts.map((draft) => (
            <DraftCard draft={draft} key={draft.spot.id} />
          ))}
          <HoursCard />
        </>
      }
      headingOf={(duty) => monthHeadingOf(duty, timezone)}
      items={duties}
      keyOf={(duty) => duty.id}
      query={query}
      renderItem={(duty) => (
        <AssignmentCard
          assignment={duty}
          hasDutyButton={duty.action !== null && duty !== mostPressing}
          key={duty.id}
        />
      )}
    />
  );
}
