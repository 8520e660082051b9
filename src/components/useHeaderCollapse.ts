import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// The gap between the offsets exceeds the top row's height, so resizing cannot cause a loop.
const COLLAPSE_OFFSET = 120;
const EXPAND_OFFSET = 16;

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Pass `isCollapsed` to a GradientHeader and `onScroll` to the list under it. */
export function useHeaderCollapse(): { isCollapsed: boolean; onScroll: ScrollHandler } {
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    isCollapsed,
    onScroll: ({ nativeEvent }) =>
      setIsCollapsed(nativeEvent.contentOffset.y > (isCollapsed ? EXPAND_OFFSET : COLLAPSE_OFFSET)),
  };
}
