import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

type Props = { height: number };

export function SkeletonBlock({ height }: Props): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { style: pulse } = useMotify<ViewStyle>({
    from: { opacity: 0.25 },
    animate: { opacity: 0.6 },
    transition: { type: 'timing', duration: 800, loop: !isMotionReduced },
  });

  return (
    <Animated.View
      style={[{ height, borderRadius: radius.card, backgroundColor: colors.line }, pulse]}
    />
  );
}
