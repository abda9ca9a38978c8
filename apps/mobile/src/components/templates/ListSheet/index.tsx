import { type ComponentProps, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@/components/molecules';
import { useRevealHeaderEnd } from '@/hooks/useRevealHeaderEnd';

import { QueryList } from '../QueryList';

const SHORTEST = 200;
const MOST_OF_SCREEN = 0.64;

type Props<Item> = ComponentProps<typeof QueryList<Item>> & {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
};

/** A sheet around a list of any length. */
export function ListSheet<Item>({ title, onClose, footer, ...list }: Props<Item>): ReactNode {
  const screen = useWindowDimensions();
  // FlashList must be given a height. It only grows, so that a search does not move its own field.
  const [tallest, setTallest] = useState(SHORTEST);
  const limit = screen.height * MOST_OF_SCREEN;
  const { listRef, reveal } = useRevealHeaderEnd<Item>(0);

  // The field ends the header, where the keyboard would push it out of sight.
  function keepFieldInView(): void {
    if (Keyboard.isVisible()) reveal();
  }

  function fit(_width: number, contentHeight: number): void {
    setTallest((height) => Math.max(height, Math.min(contentHeight, limit)));
  }

  return (
    <BottomSheet footer={footer} holdsList onClose={onClose} title={title}>
      <View onLayout={keepFieldInView} style={[styles.list, { height: tallest }]}>
        <QueryList
          onContentSizeChange={fit}
          ref={listRef}
          skeletonHeights={[48, 48, 48]}
          {...list}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Gives way to the keyboard.
  list: { flexShrink: 1 },
});
