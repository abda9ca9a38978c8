import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from '@/components/atoms';
import { ErrorState, FilterChip, ShiftCard, SpotCard } from '@/components/molecules';
import {
  CountdownStrip,
  EmptyDay,
  GapsLink,
  MonthArrows,
  MonthCalendar,
  StationPicker,
} from '@/components/organisms';
import { QueryList, TabScreen } from '@/components/templates';
import { useCurrentMember } from '@/context/DepartmentContext';
import { useChosenDay } from '@/hooks/month/useChosenDay';
import { useMonth } from '@/hooks/month/useMonth';
import { useOwnSpots } from '@/hooks/month/useOwnSpots';
import { useStationFilter } from '@/hooks/month/useStationFilter';
import { useRevealHeaderEnd } from '@/hooks/useRevealHeaderEnd';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { filterShifts, leftOutOf, type OwnSpot, shiftsOn } from '@/utils/month/shiftFilter';
import { formatDate, monthOf, type Shift } from '@rigseat/domain';

/** "September 2027" and the arrows need this much to share a line. */
const FULL_TITLE_WIDTH = 360;

/** A heading and one card. */
const FIRST_ROW_HEIGHT = 132;

export function MonthScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { isOfficer } = useCurrentMember();
  const { listRef, reveal } = useRevealHeaderEnd<Shift | OwnSpot>(FIRST_ROW_HEIGHT);
  const day = useChosenDay(reveal);
  const stationFilter = useStationFilter();
  const [onlyTakeable, setOnlyTakeable] = useState(false);
  const filter = { ...stationFilter, onlyTakeable };
  const query = useMonth(day.month, filter);
  const ownSpots = useOwnSpots(day.month, filter);

  const shifts = query.data?.shifts ?? [];
  const shown = filterShifts(shifts, filter);
  const ownLeftOut = query.data ? leftOutOf(shown, ownSpots) : [];
  // Alone under "Spots I can take", the member's own marks would read as such spots.
  const drawn = onlyTakeable ? shown : [...shown, ...ownLeftOut];
  const isBlank = !drawn.some(({ date }) => monthOf(date) === day.month);
  const whyEmpty = query.isLoadingError ? (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <EmptyDay date={day.date} filter={filter} shifts={shifts} />
  );
  const showsStation = filter.station === null && filter.stations.length > 1;
  const titleStyle = width / fontScale < FULL_TITLE_WIDTH ? 'shortMonthAndYear' : 'monthAndYear';

  function renderRow(row: Shift | OwnSpot): ReactNode {
    if ('shiftId' in row)
      return (
        <SpotCard isUnderMonthHeading spot={row} status={{ label: 'Yours', tone: 'accent' }} />
      );

    const open = () => navigation.navigate('ShiftDetail', { shiftId: row.id });
    return <ShiftCard onPress={open} shift={row} showsStation={showsStation} />;
  }

  return (
    <TabScreen
      actions={<MonthArrows day={day} />}
      query={query}
      title={formatDate(day.month, titleStyle)}
    >
      <QueryList
        empty={!isBlank && whyEmpty}
        hasOwnFallback
        header={
          <>
            <Row wrap>
              <StationPicker filter={stationFilter} />
              <FilterChip isOn={onlyTakeable} label="Spots I can take" onChange={setOnlyTakeable} />
            </Row>
            <CountdownStrip />
            {isOfficer && <GapsLink />}
            <MonthCalendar
              day={day}
              filter={filter}
              isLoading={query.isPending}
              notice={isBlank && whyEmpty}
              ownSpots={ownSpots}
            />
          </>
        }
        headingOf={(row) => formatDate(row.date, 'long')}
        items={[
          ...ownLeftOut.filter(({ date }) => date === day.date),
          ...shiftsOn(day.date, shown, filter.stations),
        ]}
        keyOf={(row) => row.id}
        query={query}
        ref={listRef}
        renderItem={renderRow}
      />
    </TabScreen>
  );
}
