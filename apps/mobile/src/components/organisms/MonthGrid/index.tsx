import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { DayCell, LoadingCards } from '@/components/molecules';
import { type MonthFilter, useDaySummaries } from '@/hooks/month/useMonth';
import type { OwnSpot } from '@/utils/month/shiftFilter';
import { weeksOf } from '@rigseat/domain';

type Props = {
  month: string;
  filter: MonthFilter;
  ownSpots: OwnSpot[];
  isLoading: boolean;
  today: string;
  chosenDate: string;
  onChooseDate: (date: string) => void;
};

export function MonthGrid({
  month,
  filter,
  ownSpots,
  isLoading,
  today,
  chosenDate,
  onChooseDate,
}: Props): ReactNode {
  const summaries = useDaySummaries(month, filter, ownSpots);
  const weeks = useMemo(() => weeksOf(month), [month]);

  if (isLoading) return <LoadingCards heights={weeks.map(() => size.target)} />;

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
