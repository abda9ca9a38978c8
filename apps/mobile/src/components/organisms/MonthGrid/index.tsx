import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell } from '@/components/molecules';
import { type MonthFilter, useDaySummaries } from '@/hooks/month/useMonth';
import { weeksOf } from '@rigseat/domain';

type Props = {
  month: string;
  filter: MonthFilter;
  today: string;
  chosenDate: string;
  onChooseDate: (date: string) => void;
};

export function MonthGrid({ month, filter, today, chosenDate, onChooseDate }: Props): ReactNode {
  const summaries = useDaySummaries(month, filter);
  const weeks = useMemo(() => weeksOf(month), [month]);

  return weeks.map((week, weekIndex) => (
    <View key={weekIndex} style={styles.week}>
      {week.map((date, weekday) =>
        date === null ? (
          <View key={weekday} style={styles.otherMonth} />
        ) : (
          <DayCell
            bars={summaries?.[date]}
            date={date}
            isChosen={date === chosenDate}
            isPast={date < today}
            isToday={date === today}
            key={weekday}
            onChoose={onChooseDate}
          />
        ),
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  otherMonth: { flex: 1 },
});
