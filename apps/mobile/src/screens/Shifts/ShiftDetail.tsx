import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { EmptyState, SectionHeading } from '@/components/molecules';
import { CrewCard, HomeShiftCard, ShiftSummaryCard } from '@/components/organisms';
import { QueryScroll, StackScreen } from '@/components/templates';
import { Refused } from '@/data/errors';
import { useShift } from '@/hooks/shifts/useShift';
import type { ScreenProps } from '@/navigation/routes';
import { joinFacts } from '@/utils/joinFacts';
import { formatDate } from '@rigseat/domain';

export function ShiftDetailScreen({ navigation, route }: ScreenProps<'ShiftDetail'>): ReactNode {
  const query = useShift(route.params.shiftId);

  if (query.error instanceof Refused && query.error.status === 404) {
    return (
      <StackScreen title="Shift">
        <EmptyState
          hint="Your department took it off the schedule."
          icon={CalendarX}
          title="This shift is gone"
        />
      </StackScreen>
    );
  }

  const title = query.data
    ? joinFacts(query.data.name, formatDate(query.data.date, 'short'))
    : 'Shift';

  return (
    <StackScreen query={query} title={title}>
      <QueryScroll query={query} skeletonHeights={[120, 280]}>
        {(shift) => (
          <>
            <ShiftSummaryCard shift={shift} />
            <SectionHeading title="Crew" />
            <CrewCard shift={shift} />
            {shift.homeShifts.length > 0 && <SectionHeading title="Home Shift" />}
            {shift.homeShifts.map((homeShift) => (
              <HomeShiftCard
                key={homeShift.id}
                onOpen={() => navigation.push('ShiftDetail', { shiftId: homeShift.id })}
                shift={homeShift}
              />
            ))}
          </>
        )}
      </QueryScroll>
    </StackScreen>
  );
}
