import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useReducer, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Scrolls a list just far enough to show the end of its header, and this much of what follows. */
export function useRevealHeaderEnd<Item>(heightBelow: number): {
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
    const offset = list.getFirstItemOffset() + heightBelow - list.getWindowSize().height;
    if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated });
  }, [animated, heightBelow, timesAsked]);

  return { listRef, reveal };
}
