import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, TIGHT_FONT_SCALE } from '@/assets/theme';
import { AppText, Card, HelpBadge, OwnMark, Row } from '@/components/atoms';
import { SwipePager } from '@/components/molecules';
import { useColors } from '@/context/ThemeContext';
import type { ChosenDay } from '@/hooks/month/useChosenDay';
import type { MonthFilter } from '@/hooks/month/useMonth';
import { fromMonthNumber, toMonthNumber } from '@/utils/month/monthNumber';
import type { OwnSpot } from '@/utils/month/shiftFilter';

import { MonthGrid } from '../MonthGrid';

type Props = {
  day: ChosenDay;
  filter: MonthFilter;
  ownSpots: OwnSpot[];
  isLoading: boolean;
  /** Why the grid is blank. It lies over the grid, since a small phone shows nothing below it. */
  notice: ReactNode;
};

export function MonthCalendar({ day, filter, ownSpots, isLoading, notice }: Props): ReactNode {
  const colors = useColors();

  function renderMonth(month: string): ReactNode {
    const isCurrent = month === day.month;
    const hasNotice = isCurrent && !isLoading && Boolean(notice);

    return (
      <View style={styles.layers}>
        <View style={[styles.grid, hasNotice && styles.covered]}>
          <MonthGrid
            chosenDate={day.date}
            filter={filter}
            isLoading={isCurrent && isLoading}
            month={month}
            onChooseDate={day.chooseDate}
            ownSpots={ownSpots}
            today={day.today}
          />
        </View>
        {hasNotice && (
          <View style={styles.notice}>
            <Card contentStyle={[styles.noticeCard, { borderColor: colors.line }]}>{notice}</Card>
          </View>
        )}
      </View>
    );
  }

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={[styles.inset, styles.weekdays]}>
        {[...'SMTWTFS'].map((initial, weekday) => (
          <AppText
            centered
            key={weekday}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={styles.weekday}
            tone="quiet"
            variant="captionStrong"
          >
            {initial}
          </AppText>
        ))}
      </View>
      <SwipePager
        index={toMonthNumber(day.month)}
        onChange={(number) => day.chooseMonth(fromMonthNumber(number))}
        renderPage={(number) => (
          <View style={styles.inset}>{renderMonth(fromMonthNumber(number))}</View>
        )}
      />
      <Row aria-hidden gap="xs" style={styles.legend}>
        <OwnMark />
        <AppText style={styles.legendGap} tone="quiet" variant="caption">
          Yours
        </AppText>
        <HelpBadge />
        <AppText tone="quiet" variant="caption">
          Needs help
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven days of 44 points need nearly all of a 320-point screen.
  calendar: { gap: space.xs, marginHorizontal: -space.edge },
  inset: { paddingHorizontal: 6 },
  // A margin, and not a position, lays one over the other, so that the taller sets the height.
  layers: { flexDirection: 'row' },
  grid: { width: '100%' },
  covered: { opacity: 0.4 },
  notice: { width: '100%', marginLeft: '-100%', padding: space.xl },
  noticeCard: { borderWidth: 1, borderRadius: radius.card, padding: 0 },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
  legend: { justifyContent: 'flex-end', marginBottom: -space.sm, paddingHorizontal: space.edge },
  legendGap: { marginRight: space.sm },
});
