import { useLayoutEffect, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../../theme';

/** A pane that hides no more than this hides only its padding. */
const OVERFLOW_TOLERANCE = spacing.compact;

export type PaneOverflow = ReturnType<typeof usePaneOverflow>;

/**
 * Tracks how the content of the pane that takes `paneProps` exceeds it. It measures after each render
 * of the caller, who must also call `measurePane` when the space around the pane changes. The results
 * are shared values, so that measuring a new question renders nothing.
 */
export function usePaneOverflow() {
  const scrollViewRef = useRef<ScrollView>(null);
  const isOverflowing = useSharedValue(false);
  const hasMoreBelow = useSharedValue(false);
  const overflow = useMemo(() => {
    let hiddenHeight = 0;
    let offset = 0;

    function publishOverflow(): void {
      isOverflowing.set(hiddenHeight > OVERFLOW_TOLERANCE);
      hasMoreBelow.set(hiddenHeight - offset > OVERFLOW_TOLERANCE);
    }

    function measurePane(): void {
      const pane = scrollViewRef.current?.getNativeScrollRef();
      hiddenHeight = pane ? pane.scrollHeight - pane.clientHeight : 0;
      publishOverflow();
    }

    const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
      offset = nativeEvent.contentOffset.y;
      publishOverflow();
    };
    const paneProps = { ref: scrollViewRef, onScroll, scrollEventThrottle: 16 };
    return { isOverflowing, hasMoreBelow, paneProps, measurePane };
  }, [hasMoreBelow, isOverflowing]);
  useLayoutEffect(() => overflow.measurePane());
  return overflow;
}
