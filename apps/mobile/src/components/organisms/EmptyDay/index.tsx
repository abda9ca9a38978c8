import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';

import { BlankSlate } from '@/components/molecules';
import { filterShifts, type ShiftFilter } from '@/utils/month/shiftFilter';
import { formatDate, monthOf, type Shift } from '@rigseat/domain';

type Props = { date: string; shifts: Shift[]; filter: ShiftFilter };

function explain({ date, shifts, filter }: Props): { title: string; hint: string } {
  const ofMonth = shifts.filter((shift) => monthOf(shift.date) === monthOf(date));
  if (filterShifts(ofMonth, { ...filter, onlyTakeable: false }).length === 0) {
    return {
      title: 'No shifts scheduled this month.',
      hint:
        filter.station === null
          ? 'They show here once your department publishes them.'
          : `You are looking at ${filter.station} only.`,
    };
  }
  if (filterShifts(ofMonth, filter).length === 0) {
    return {
      title: 'No spots you can take this month.',
      hint: 'Turn the filter off to see every shift.',
    };
  }
  const missing = filter.onlyTakeable ? 'spots you can take' : 'shifts';
  return {
    title: `No ${missing} on ${formatDate(date, 'short')}.`,
    hint: 'Choose a day that has a bar.',
  };
}

/** Says why the chosen day lists nothing. */
export function EmptyDay(props: Props): ReactNode {
  return <BlankSlate icon={CalendarOff} {...explain(props)} />;
}
