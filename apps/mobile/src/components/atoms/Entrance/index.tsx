// moti's index would bring in framer-motion and React Native's deprecated SafeAreaView.
import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

type Props = {
  children: ReactNode;
  /** How far below its place the content starts. */
  rise?: number;
  style?: StyleProp<ViewStyle>;
};

/** Fades its content in. Reanimated skips the motion for someone who has asked for less. */
export function Entrance({ children, rise = 8, style }: Props): ReactNode {
  const { style: motion } = useMotify<ViewStyle>({
    from: { opacity: 0, translateY: rise },
    animate: { opacity: 1, translateY: 0 },
    transition: { type: 'timing', duration: 220 },
  });

  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
