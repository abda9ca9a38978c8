import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useReducer, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A heading and one card. */
const REVEALED_HEIGHT = 132;

/** Scrolls a list just far enough that its first row shows under a tall header. */
export function useRevealFirstRow<Item>(): {
  listRef: RefObject<FlashListRef<Item> | null>;
  reveal: () => void;
} {
  const listRef = useRef<FlashListRef<Item>>(null);
  const animated = !useReducedMotion();
  const [timesAsked, reveal] = useReducer((times) => times + 1, 0);

  // The list measures its header when it renders, so the scroll waits for that.
  useEffect(() => {
    const list = listRef.current;
    if (!list || timesAsked === 0) return;
    const offset = list.getFirstItemOffset() + REVEALED_HEIGHT - list.getWindowSize().height;
    if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated });
  }, [animated, timesAsked]);

  return { listRef, reveal };
}
