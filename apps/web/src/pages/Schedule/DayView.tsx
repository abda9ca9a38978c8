import { Stack, Switch, Title } from '@mantine/core';
import { CalendarCheck, CalendarDays } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useLocation } from 'react-router';

import { LinkButton } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { QueryView } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useShifts } from '@/hooks/shifts/useShifts';
import { useToday } from '@/hooks/useToday';
import { addDays, formatDate, fromWallClock, monthOf } from '@rigseat/domain';

import { byStation } from './byStation';
import classes from './day.module.css';
import { ScheduleFrame } from './ScheduleFrame';
import { ShiftCard } from './ShiftCard';
import { gapsOf } from './staffing';
import { useStationFilter } from './useStationFilter';

export function DayView({ date }: { date: string }): ReactNode {
  const { department } = useSession();
  const today = useToday();
  const { search } = useLocation();
  const { station } = useStationFilter();
  const shifts = useShifts(monthOf(date), station);
  const [showsOnlyGaps, setShowsOnlyGaps] = useState(false);

  // A 48-hour shift belongs to its second day too, but last night's shift does not.
  const noon = fromWallClock(date, '12:00', department.timezone);
  const ofDay = (shifts.data ?? []).filter(
    (shift) => shift.date === date || (shift.date < date && shift.end > noon),
  );
  const shown = showsOnlyGaps ? ofDay.filter((shift) => gapsOf(shift).length > 0) : ofDay;

  const controls = (
    <>
      <Switch
        checked={showsOnlyGaps}
        label="Only gaps"
        onChange={({ target }) => setShowsOnlyGaps(target.checked)}
      />
      <LinkButton
        leftSection={<CalendarDays />}
        to={{ pathname: `/schedule/${monthOf(date)}`, search }}
        variant="light"
      >
        Month
      </LinkButton>
    </>
  );

  return (
    <ScheduleFrame
      controls={controls}
      newShiftDate={date}
      steps={{ previous: addDays(date, -1), today, next: addDays(date, 1) }}
      title={`${formatDate(date, 'long')}, ${date.slice(0, 4)}`}
      unit="day"
    >
      <QueryView
        empty={
          ofDay.length > 0 ? (
            <EmptyState
              icon={CalendarCheck}
              title="Every required spot is filled."
              tone="success"
            />
          ) : (
            <EmptyState icon={CalendarDays} title="No shifts scheduled on this day." />
          )
        }
        isEmpty={() => shown.length === 0}
        query={shifts}
      >
        {() =>
          byStation(shown).map(([name, ofStation]) => (
            <Stack className={classes.station} component="section" gap="xs" key={name}>
              <Title order={2}>{name}</Title>
              <div className={classes.cards}>
                {ofStation.map((shift) => (
                  <ShiftCard date={date} key={shift.id} shift={shift} />
                ))}
              </div>
            </Stack>
          ))
        }
      </QueryView>
    </ScheduleFrame>
  );
}
