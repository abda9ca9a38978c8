import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, size, space } from '@/assets/theme';
import { AppText, Column, Icon, Row } from '@/components/atoms';
import { useServices } from '@/context/ServicesContext';
import { useColors, useThemeName } from '@/context/ThemeContext';
import type { DatePickerProps } from '@/services/types';
import { formatDate } from '@rigseat/domain';

type Props = Pick<DatePickerProps, 'mode' | 'value'> & {
  label: string;
  onChange: (value: string) => void;
  /** Fields come in pairs, so the message goes under both, in a `FieldError`. */
  hasError?: boolean;
};

/** A date or a time of day, chosen with the phone's own picker. */
export function PickerField({ label, mode, value, onChange, hasError }: Props): ReactNode {
  const { DatePicker } = useServices();
  const colors = useColors();
  const themeName = useThemeName();
  // Held while the picker is open, because on Android a new value would reset what is being picked.
  const [openedOn, setOpenedOn] = useState<string | null>(null);
  const shown = mode === 'date' ? formatDate(value, 'short') : value;

  function open(): void {
    Keyboard.dismiss();
    setOpenedOn(value);
  }

  function confirm(picked: string): void {
    // Android shows its dialog again if it is drawn as visible once more.
    setOpenedOn(null);
    onChange(picked);
  }

  return (
    <Column gap="xs" style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TouchableRipple
        aria-label={`${label}, ${shown}`}
        borderless
        onPress={open}
        role="button"
        style={[styles.box, { borderColor: hasError ? colors.danger : colors.fieldLine }]}
      >
        <Row spread>
          <AppText variant="label">{shown}</AppText>
          <Icon icon={mode === 'date' ? Calendar : Clock} size={size.smallIcon} />
        </Row>
      </TouchableRipple>
      <DatePicker
        isDark={themeName === 'dark'}
        isVisible={openedOn !== null}
        mode={mode}
        onCancel={() => setOpenedOn(null)}
        onConfirm={confirm}
        value={openedOn ?? value}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%' },
  box: {
    minHeight: size.target + space.xs,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
  },
});
