import { useIsFocused } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';

import { BlankSlate, SectionHeading } from '@/components/molecules';
import { CrewCard, HomeShiftCard, ShiftSummaryCard } from '@/components/organisms';
import { QueryScroll, StackScreen } from '@/components/templates';
import { Refused } from '@/data/errors';
import { useShift } from '@/hooks/shifts/useShift';
import type { ScreenProps } from '@/navigation/routes';
import { joinFacts } from '@/utils/joinFacts';
import type { SpotSheet } from '@/utils/spots/spotActions';
import { formatDate } from '@rigseat/domain';

import { CurrentSheet } from './sheets';

export function ShiftDetailScreen({ navigation, route }: ScreenProps<'ShiftDetail'>): ReactNode {
  const query = useShift(route.params.shiftId);
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState<SpotSheet | null>(null);

  if (query.error instanceof Refused && query.error.status === 404) {
    return (
      <StackScreen title="Shift">
        <BlankSlate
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
            <CrewCard onOpen={setSheet} shift={shift} />
            {shift.homeShifts.length > 0 && <SectionHeading title="Home Shift" />}
            {shift.homeShifts.map((homeShift) => (
              <HomeShiftCard
                key={homeShift.id}
                onOpen={setSheet}
                onView={() => navigation.push('ShiftDetail', { shiftId: homeShift.id })}
                shift={homeShift}
              />
            ))}
          </>
        )}
      </QueryScroll>
      {/* A sheet is drawn over every screen, and a notification can open another. */}
      {sheet && isFocused && <CurrentSheet onChange={setSheet} sheet={sheet} />}
    </StackScreen>
  );
}
