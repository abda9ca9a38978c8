import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, space, type Space } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

import { Column } from '../Column';

type Props = {
  children: ReactNode;
  gap?: Space;
  /** Makes the whole card one button, so a screen reader cannot reach another inside it. */
  onPress?: () => void;
  accessibilityLabel?: string;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  gap,
  onPress,
  accessibilityLabel,
  contentStyle,
}: Props): ReactNode {
  const colors = useColors();
  const content = (
    <Column gap={gap} style={[styles.content, contentStyle]}>
      {children}
    </Column>
  );

  return (
    <View
      style={[
        styles.rounded,
        { backgroundColor: colors.card, boxShadow: `0 2px 6px ${colors.shadow}` },
      ]}
    >
      {onPress ? (
        <TouchableRipple
          aria-label={accessibilityLabel}
          borderless
          onPress={() => onPress()}
          role="button"
          style={styles.rounded}
        >
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.card },
  content: { padding: space.lg },
});
