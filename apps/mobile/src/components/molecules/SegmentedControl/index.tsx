import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, size, space, tint } from '@/assets/theme';
import { AppText } from '@/components/atoms';
import { useColors } from '@/context/ThemeContext';

type Props<Value> = {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

/** Paper's own segments cut their labels short on a narrow phone; these wrap. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactNode {
  const colors = useColors();
  const chosenLook = { backgroundColor: tint(colors.accent), borderColor: colors.accentMark };

  return (
    <View
      aria-label={label}
      role="radiogroup"
      style={[styles.group, { borderColor: colors.line }, disabled && styles.disabled]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <TouchableRipple
            aria-checked={isChosen}
            borderless
            disabled={disabled}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[styles.segment, isChosen && chosenLook]}
          >
            <AppText centered tone={isChosen ? 'text' : 'quiet'} variant="strong">
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: radius.button },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.button - 1,
    paddingHorizontal: space.sm,
  },
  disabled: { opacity: 0.6 },
});
