import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '@/assets/theme';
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
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { filterShifts } from '@/utils/month/shiftFilter';
import { formatDate } from '@rigseat/domain';

/** "September 2027" and the arrows need this much to share a line. */
const FULL_TITLE_WIDTH = 360;

export function MonthScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { isOfficer } = useCurrentMember();
  const day = useChosenDay();
  const stationFilter = useStationFilter();
  const [onlyTakeable, setOnlyTakeable] = useState(false);
  const filter = { ...stationFilter, onlyTakeable };
  const query = useMonth(day.month, filter);

  const shifts = query.data?.shifts ?? [];
  const shiftsOfDay = shifts.filter((shift) => shift.date === day.date);
  const showsStation = filter.station === null && filter.stations.length > 1;
  const titleStyle = width / fontScale < FULL_TITLE_WIDTH ? 'shortMonthAndYear' : 'monthAndYear';

  return (
    <TabScreen
      actions={<MonthArrows day={day} />}
      query={query}
      title={formatDate(day.month, titleStyle)}
    >
      <Row style={styles.filters} wrap>
        <StationPicker filter={stationFilter} />
        <FilterChip isOn={onlyTakeable} label="Spots I can take" onChange={setOnlyTakeable} />
      </Row>
      <QueryList
        empty={<EmptyDay date={day.date} filter={filter} shifts={shifts} />}
        header={
          <>
            <CountdownStrip />
            {isOfficer && <GapsLink />}
            <MonthCalendar day={day} filter={filter} />
          </>
        }
        headingOf={(shift) => formatDate(shift.date, 'long')}
        items={filterShifts(shiftsOfDay, filter)}
        keyOf={(shift) => shift.id}
        query={query}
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

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.edge, paddingBottom: space.xs },
});
