import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Page } from './Page';

const SLOP = 12;
const TURNING_SHARE = 0.3;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.15;

type Props = {
  /** Any whole number: the pages run on in both directions. */
  index: number;
  onChange: (index: number) => void;
  renderPage: (index: number) => ReactNode;
};

/** Screen-wide pages that follow the finger. Both neighbours are drawn before a swipe begins. */
export function SwipePager({ index, onChange, renderPage }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(clamp(position.get(), index - 1, index + 1));
    position.set(withTiming(index));
  }, [index, position]);

  const swipe = usePanGesture({
    testID: 'swipe',
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(index - translationX / width);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const reach = (translationX + velocityX * FLICK_SECONDS) / width;
      const turns = !canceled && Math.abs(reach) > TURNING_SHARE;
      const next = turns ? index - Math.sign(reach) : index;
      position.set(withTiming(next));
      if (turns) scheduleOnRN(onChange, next);
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.window}>
        {[index - 1, index, index + 1].map((each) => (
          <Page
            index={each}
            isCurrent={each === index}
            key={each}
            position={position}
            width={width}
          >
            {renderPage(each)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
});
