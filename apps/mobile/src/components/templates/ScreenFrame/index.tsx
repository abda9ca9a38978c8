import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/context/ThemeContext';

type Props = {
  children: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabBar?: boolean;
};

/** The page, clear of the system's bars and of the keyboard, for which edge-to-edge Android makes no room. */
export function ScreenFrame({ children, aboveTabBar }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={[styles.fill, safeArea]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
