import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../../theme';

/** A pane that hides no more than this hides only its padding. */
const OVERFLOW_TOLERANCE = spacing.compact;

/**
 * Tracks whether the content of the pane that takes `paneProps` is higher than the pane. The result
 * is a shared value, so that measuring a new question renders nothing.
 */
export function usePaneOverflow() {
  const isOverflowing = useSharedValue(false);
  const paneProps = useMemo(() => {
    const heights = { pane: Infinity, content: 0 };
    function updateHeight(name: keyof typeof heights, height: number) {
      heights[name] = height;
      isOverflowing.set(heights.content > heights.pane + OVERFLOW_TOLERANCE);
    }
    return {
      onLayout: (event: LayoutChangeEvent) =>
        updateHeight('pane', event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) =>
        updateHeight('content', height),
    };
  }, [isOverflowing]);
  return { isOverflowing, paneProps };
}
