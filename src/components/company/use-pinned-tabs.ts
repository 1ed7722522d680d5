import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface PinnedTabs {
  /** The list has scrolled past its header, so the tabs are drawn above it. */
  isPinned: boolean;
  /** Keeps a short or loading section from scrolling the tabs away from the finger. */
  minContentHeight: number | undefined;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  handleHeaderLayout: (event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToSectionStart: () => void;
  /** Brings the content at `y`, measured from the section's top, to just under the tabs. */
  scrollWithinSection: (y: number) => void;
}

/** Tracks tabs that follow a list's header. `paddingTop` is the space above the header. */
export function usePinnedTabs<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  paddingTop: number,
): PinnedTabs {
  const [tabsOffset, setTabsOffset] = useState(Infinity);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [minContentHeight, setMinContentHeight] = useState<number>();
  const [isPinned, setIsPinned] = useState(false);

  function scrollToSectionStart(): void {
    // One point past the tabs, so that rounding to pixels cannot unpin them.
    const offset = Math.ceil(tabsOffset) + 1;
    setMinContentHeight(isPinned ? offset + viewportHeight : undefined);
    if (isPinned) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return {
    isPinned,
    minContentHeight,
    handleViewportLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    handleHeaderLayout: (event) => setTabsOffset(paddingTop + event.nativeEvent.layout.height),
    handleScroll: (event) => setIsPinned(event.nativeEvent.contentOffset.y >= tabsOffset),
    scrollToSectionStart,
    scrollWithinSection: (y) =>
      listRef.current?.scrollToOffset({ offset: tabsOffset + y, animated: true }),
  };
}
