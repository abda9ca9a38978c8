import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, size, type Tone } from '@/assets/theme';

import { Icon } from '../Icon';

type Props = {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone = 'text', disabled }: Props): ReactNode {
  return (
    <TouchableRipple
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      role="button"
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon icon={icon} size={size.barIcon} tone={tone} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.4 },
});
