import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from '@/components/atoms';
import { FilterChip, ShiftCard } from '@/components/molecules';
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
import { useStationFilter } from '@/hooks/month/useStationFilter';
import { useRevealFirstRow } from '@/hooks/useRevealFirstRow';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { filterShifts, shiftsOn } from '@/utils/month/shiftFilter';
import { formatDate, type Shift } from '@rigseat/domain';

/** "September 2027" and the arrows need this much to share a line. */
const FULL_TITLE_WIDTH = 360;

export function MonthScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { isOfficer } = useCurrentMember();
  const { listRef, reveal } = useRevealFirstRow<Shift>();
  const day = useChosenDay(reveal);
  const stationFilter = useStationFilter();
  const [onlyTakeable, setOnlyTakeable] = useState(false);
  const filter = { ...stationFilter, onlyTakeable };
  const query = useMonth(day.month, filter);

  const shifts = query.data?.shifts ?? [];
  const shiftsOfDay = shiftsOn(day.date, shifts, filter.stations);
  const showsStation = filter.station === null && filter.stations.length > 1;
  const titleStyle = width / fontScale < FULL_TITLE_WIDTH ? 'shortMonthAndYear' : 'monthAndYear';

  return (
    <TabScreen
      actions={<MonthArrows day={day} />}
      query={query}
      title={formatDate(day.month, titleStyle)}
    >
      <QueryList
        empty={<EmptyDay date={day.date} filter={filter} shifts={shifts} />}
        header={
          <>
            <Row wrap>
              <StationPicker filter={stationFilter} />
              <FilterChip isOn={onlyTakeable} label="Spots I can take" onChange={setOnlyTakeable} />
            </Row>
            <CountdownStrip />
            {isOfficer && <GapsLink />}
            <MonthCalendar day={day} filter={filter} />
          </>
        }
        headingOf={(shift) => formatDate(shift.date, 'long')}
        items={filterShifts(shiftsOfDay, filter)}
        keyOf={(shift) => shift.id}
        query={query}
        ref={listRef}
        renderItem={(shift) => (
          <ShiftCard
            onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
            shift={shift}
            showsStation={showsStation}
          />
        )}
      />
    </TabScreen>
  );
}
