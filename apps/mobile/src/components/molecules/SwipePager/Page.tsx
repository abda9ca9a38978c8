import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

type Props = {
  index: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
};

export function Page({ index, isCurrent, position, width, children }: Props): ReactNode {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && styles.neighbour, slide]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Only the current page gives the pager its height.
  neighbour: { position: 'absolute', width: '100%', pointerEvents: 'none' },
});
