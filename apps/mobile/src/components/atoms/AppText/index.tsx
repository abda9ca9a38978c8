import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { textStyles, type TextVariant, type Tone } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  children: ReactNode;
};

export function AppText({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();

  return (
    <Text
      style={[
        styles.text,
        textStyles[variant],
        { color: colors[tone] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Without this, text in a row runs off the screen instead of wrapping.
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
