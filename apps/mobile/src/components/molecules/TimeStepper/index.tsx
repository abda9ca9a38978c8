import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Column, IconButton, Row } from '@/components/atoms';
import { useDepartment } from '@/context/DepartmentContext';
import { useServices } from '@/context/ServicesContext';
import { useThemeName } from '@/context/ThemeContext';
import { placeTime } from '@/utils/spots/placeTime';
import {
  addTime,
  earlierOf,
  formatDate,
  HOUR,
  type Hours,
  type Instant,
  laterOf,
  toWallClock,
} from '@rigseat/domain';

type Props = { label: string; value: Instant; range: Hours; onChange: (value: Instant) => void };

/** A moment within a shift. It moves an hour at a time, or to a picked time whose date it works out. */
export function TimeStepper({ label, value, range, onChange }: Props): ReactNode {
  const { DatePicker } = useServices();
  const { timezone } = useDepartment();
  const isDark = useThemeName() === 'dark';
  const [isPicking, setIsPicking] = useState(false);
  const { date, time } = toWallClock(value, timezone);

  function pick(picked: string): void {
    setIsPicking(false);
    onChange(placeTime(picked, value, range, timezone));
  }

  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Row gap="xs">
        <Button
          accessibilityHint={label}
          label={`${formatDate(date, 'weekday')} ${time}`}
          onPress={() => setIsPicking(true)}
          style={styles.time}
          variant="outlined"
        />
        <IconButton
          disabled={value <= range.start}
          icon={Minus}
          label={`${label} an hour earlier`}
          onPress={() => onChange(laterOf(range.start, addTime(value, -HOUR)))}
          tone="accent"
        />
        <IconButton
          disabled={value >= range.end}
          icon={Plus}
          label={`${label} an hour later`}
          onPress={() => onChange(earlierOf(range.end, addTime(value, HOUR)))}
          tone="accent"
        />
      </Row>
      <DatePicker
        isDark={isDark}
        isVisible={isPicking}
        mode="time"
        onCancel={() => setIsPicking(false)}
        onConfirm={pick}
        value={time}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
});
