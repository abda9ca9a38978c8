import type { ReactNode } from 'react';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { textStyles } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

/** Draws what `announceSuccess` says, over every screen. */
export function SuccessMessages(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <FlashMessage
      animated={!isMotionReduced}
      duration={2500}
      floating
      position="top"
      statusBarHeight={insets.top}
      style={{ justifyContent: 'center', backgroundColor: colors.success }}
      titleStyle={[textStyles.strong, { color: colors.page }]}
    />
  );
}
