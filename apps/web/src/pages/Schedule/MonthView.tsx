import { Switch } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { LinkButton } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { MonthTable } from '@/components/organisms';
import { QueryView } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useShifts } from '@/hooks/shifts/useShifts';
import { useToday } from '@/hooks/useToday';
import { addMonths, formatDate, groupBy, monthOf } from '@rigseat/domain';

import { DayCell } from './DayCell';
import { DayShifts } from './DayShifts';
import { DaySummary } from './DaySummary';
import classes from './month.module.css';
import { ScheduleFrame } from './ScheduleFrame';
import { useStationFilter } from './useStationFilter';

// With more in a day, the month sums each day up and lists only its gaps.
const MOST_SHIFTS_LISTED = 6;
const MOST_SHIFTS_WITH_NAMES = 3;

export function MonthView({ month }: { month: string }): ReactNode {
  const { isAdmin } = useSession();
  const today = useToday();
  const { station } = useStationFilter();
  const shifts = useShifts(month, station);
  const [namesChoice, setNamesChoice] = useState<boolean>();

  const byDate = groupBy(shifts.data ?? [], ({ date }) => date);
  const shiftsADay = Math.round((shifts.data?.length ?? 0) / Math.max(byDate.size, 1));
  const isCrowded = shiftsADay > MOST_SHIFTS_LISTED;
  const showsNames = namesChoice ?? shiftsADay <= MOST_SHIFTS_WITH_NAMES;
  const showsStations = new Set(shifts.data?.map((shift) => shift.station)).size > 1;

  function renderDay(date: string): ReactNode {
    const ofDay = byDate.get(date) ?? [];
    return (
      <DayCell date={date} shifts={ofDay} today={today}>
        {isCrowded ? (
          <DaySummary shifts={ofDay} />
        ) : (
          <DayShifts shifts={ofDay} showsNames={showsNames} showsStations={showsStations} />
        )}
      </DayCell>
    );
  }

  return (
    <ScheduleFrame
      controls={
        !isCrowded && (
          <Switch
            checked={showsNames}
            label="Show names"
            onChange={({ target }) => setNamesChoice(target.checked)}
            visibleFrom="sm"
          />
        )
      }
      newShiftDate={monthOf(today) === month ? today : `${month}-01`}
      steps={{ previous: addMonths(month, -1), today: monthOf(today), next: addMonths(month, 1) }}
      title={formatDate(month, 'monthAndYear')}
      unit="month"
    >
      <QueryView
        empty={
          <EmptyState
            actions={isAdmin && <LinkButton to="/publish">Publish shifts</LinkButton>}
            description={
              isAdmin
                ? 'Publish your patterns to fill it, or add a one-off shift.'
                : 'An admin publishes the schedule.'
            }
            icon={CalendarDays}
            title="No shifts scheduled this month."
          />
        }
        query={shifts}
      >
        {() => (
          <div className={classes.sheet}>
            <MonthTable month={month}>{renderDay}</MonthTable>
          </div>
        )}
      </QueryView>
    </ScheduleFrame>
  );
}
