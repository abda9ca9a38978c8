import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, space, TIGHT_FONT_SCALE } from '@/assets/theme';
import { AppText, FillBar, HelpBadge, OwnMark, Row } from '@/components/atoms';
import { useColors } from '@/context/ThemeContext';
import { type DayBar, describeBar } from '@/utils/month/daySummary';
import { formatDate } from '@rigseat/domain';

type Props = {
  date: string;
  bars: DayBar[] | undefined;
  isToday: boolean;
  isPast: boolean;
  isChosen: boolean;
  onChoose: (date: string) => void;
};

export const DayCell = memo(function DayCell({
  date,
  bars = [],
  isToday,
  isPast,
  isChosen,
  onChoose,
}: Props): ReactNode {
  const colors = useColors();
  const label = [
    formatDate(date, 'weekdayAndDay'),
    ...(isToday ? ['today'] : []),
    ...bars.map(describeBar),
  ];

  return (
    <TouchableRipple
      aria-label={label.join(', ')}
      aria-selected={isChosen}
      borderless
      onPress={() => onChoose(date)}
      role="button"
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          !isPast && { backgroundColor: colors.card },
          isChosen && { borderColor: colors.accent },
        ]}
      >
        <View style={styles.top}>
          <View style={isToday && [styles.today, { backgroundColor: colors.accentFill }]}>
            <AppText
              centered
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              tone={numberTone({ isToday, isPast })}
              variant="captionStrong"
            >
              {Number(date.slice(-2))}
            </AppText>
          </View>
          <View style={[styles.badge, isPast && styles.dimmed]}>
            {bars.some((bar) => bar.needsHelp) && <HelpBadge />}
          </View>
        </View>
        {bars.map((bar, index) => (
          <Row gap="xxs" key={index} style={[styles.bar, isPast && styles.dimmed]}>
            {bar.isMine && <OwnMark />}
            {bar.total > 0 && (
              <FillBar color={colorOf(bar)} filled={bar.filled} small total={bar.total} />
            )}
          </Row>
        ))}
      </View>
    </TouchableRipple>
  );
});

/** Amber is for a crew that is short, which empty optional spots are not. */
function colorOf({ filled, total, needsHelp }: DayBar) {
  return filled < total && !needsHelp ? 'accentMark' : undefined;
}

function numberTone({ isToday, isPast }: Pick<Props, 'isToday' | 'isPast'>) {
  if (isToday) return 'onFill';
  return isPast ? 'quiet' : 'text';
}

const styles = StyleSheet.create({
  target: { flex: 1, borderRadius: radius.field },
  day: {
    flexGrow: 1,
    minHeight: 54,
    margin: 1,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.field,
    paddingHorizontal: '8%',
    paddingVertical: 3,
  },
  top: { flexDirection: 'row', marginBottom: 1 },
  today: { minWidth: 16, marginLeft: -space.xxs, borderRadius: radius.round, paddingHorizontal: 3 },
  badge: { position: 'absolute', top: 1, right: -1 },
  bar: { height: 8, flexGrow: 1, maxHeight: 12 },
  dimmed: { opacity: 0.55 },
});
