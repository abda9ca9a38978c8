import { useCallback, useState } from 'react';

import { monthOf } from '@rigseat/domain';

import { useToday } from '../time/useNow';

export type ChosenDay = {
  today: string;
  date: string;
  month: string;
  chooseDate: (date: string) => void;
  /** Chooses today in this month, and the first day in any other. */
  chooseMonth: (month: string) => void;
};

/** The day whose shifts Month lists. Until the member picks one, it follows today. */
export function useChosenDay(onDayTapped: () => void): ChosenDay {
  const today = useToday();
  const [picked, setPicked] = useState<string | null>(null);
  const date = picked ?? today;

  const chooseDate = useCallback(
    (tapped: string) => {
      // A tap that lands as the page turns must not turn it back.
      setPicked((last) => (monthOf(last ?? today) === monthOf(tapped) ? tapped : last));
      onDayTapped();
    },
    [onDayTapped, today],
  );

  return {
    today,
    date,
    month: monthOf(date),
    chooseDate,
    chooseMonth: (month) => setPicked(month === monthOf(today) ? null : `${month}-01`),
  };
}
