import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TIGHT_FONT_SCALE } from '@/assets/theme';
import { AppText, HelpBadge, OwnMark, Row } from '@/components/atoms';
import { SwipePager } from '@/components/molecules';
import type { ChosenDay } from '@/hooks/month/useChosenDay';
import type { MonthFilter } from '@/hooks/month/useMonth';
import { fromMonthNumber, toMonthNumber } from '@/utils/month/monthNumber';

import { MonthGrid } from '../MonthGrid';

type Props = { day: ChosenDay; filter: MonthFilter };

export function MonthCalendar({ day, filter }: Props): ReactNode {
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
          <View style={styles.inset}>
            <MonthGrid
              chosenDate={day.date}
              filter={filter}
              month={fromMonthNumber(number)}
              onChooseDate={day.chooseDate}
              today={day.today}
            />
          </View>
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
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
  legend: { justifyContent: 'flex-end', marginBottom: -space.sm, paddingHorizontal: space.edge },
  legendGap: { marginRight: space.sm },
});
