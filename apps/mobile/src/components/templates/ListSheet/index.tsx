import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@/components/molecules';

import { QueryList } from '../QueryList';

const SHARE_OF_SCREEN = 0.62;

type Props<Item> = ComponentProps<typeof QueryList<Item>> & {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
};

/** A sheet around a list of any length. FlashList needs a height, which gives way to the keyboard. */
export function ListSheet<Item>({ title, onClose, footer, ...list }: Props<Item>): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <BottomSheet footer={footer} holdsList onClose={onClose} title={title}>
      <View style={[styles.list, { height: height * SHARE_OF_SCREEN }]}>
        <QueryList skeletonHeights={[48, 48, 48]} {...list} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
});
