import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type Palette, radius, size, space, type Tone } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

type Variant = 'filled' | 'outlined' | 'text' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Why the action is closed to this member. It takes the label's place and disables the button. */
  lockedReason?: string;
  /** Tells apart buttons that share a label, such as each spot's "Sign up". */
  accessibilityHint?: string;
  style?: ViewStyle;
};

type Look = { tone: Tone; fill?: keyof Palette; border?: keyof Palette };

const looks: Record<Variant, Look> = {
  filled: { tone: 'onFill', fill: 'accentFill' },
  outlined: { tone: 'accent', border: 'accentMark' },
  text: { tone: 'accent' },
  danger: { tone: 'onFill', fill: 'dangerFill' },
};

function greyedLook(variant: Variant): Look {
  return variant === 'text' ? { tone: 'quiet' } : { tone: 'quiet', fill: 'disabledFill' };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy = false,
  disabled = false,
  lockedReason,
  accessibilityHint,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const isGreyed = disabled || lockedReason !== undefined;
  const { tone, fill, border } = isGreyed ? greyedLook(variant) : looks[variant];
  const shownLabel = lockedReason ?? label;
  const shownIcon = lockedReason ? Lock : icon;

  return (
    <TouchableRipple
      accessibilityHint={accessibilityHint}
      aria-busy={busy}
      aria-label={shownLabel}
      borderless
      disabled={isGreyed || busy}
      onPress={() => onPress()}
      role="button"
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      <Row style={styles.content}>
        {busy && <ActivityIndicator color={colors[tone]} />}
        {!busy && shownIcon && <Icon icon={shownIcon} size={size.smallIcon} tone={tone} />}
        <AppText centered={!lockedReason} tone={tone} variant="strong">
          {shownLabel}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  content: { justifyContent: 'center' },
});
