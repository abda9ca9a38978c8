import { type ReactNode, useEffect, useReducer } from 'react';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, textStyles } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

declare module 'react-native-flash-message' {
  // The component has this prop, but its typings leave it out.
  interface FlashMessageProps {
    onShow?: () => void;
  }
}

const SHOWN_MS = 2500;

/** Draws what `announceSuccess` says, over every screen. */
export function SuccessMessages(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [shownCount, countShown] = useReducer((count) => count + 1, 0);

  // The library's own timer would run on after this has unmounted.
  useEffect(() => {
    if (shownCount === 0) return;
    const timer = setTimeout(hideMessage, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shownCount]);

  return (
    <FlashMessage
      animated={!isMotionReduced}
      autoHide={false}
      floating
      onShow={countShown}
      position="top"
      statusBarHeight={insets.top}
      style={{ minHeight: 0, borderRadius: radius.card, backgroundColor: colors.success }}
      titleStyle={[textStyles.strong, { color: colors.page }]}
    />
  );
}
