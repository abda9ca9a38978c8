// moti's index would bring in framer-motion and React Native's deprecated SafeAreaView.
import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

type Props = { children: ReactNode };

/** Fades its content in. Reanimated skips the motion for someone who has asked for less. */
export function Entrance({ children }: Props): ReactNode {
  const { style } = useMotify<ViewStyle>({
    from: { opacity: 0, translateY: 8 },
    animate: { opacity: 1, translateY: 0 },
    transition: { type: 'timing', duration: 220 },
  });

  return <Animated.View style={style}>{children}</Animated.View>;
}
