import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { space } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

type Props = {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function Toggle({ label, value, onChange, disabled }: Props): ReactNode {
  const colors = useColors();

  return (
    <Switch
      // A native switch ignores aria-label.
      accessibilityLabel={label}
      color={colors.onFill}
      disabled={disabled}
      hitSlop={space.md}
      ios_backgroundColor={colors.fieldLine}
      onValueChange={onChange}
      thumbColor={colors.onFill}
      trackColor={{ false: colors.fieldLine, true: colors.accentMark }}
      value={value}
    />
  );
}
