import { debounce } from 'es-toolkit';
import { useMemo } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../../theme';

/** A pane that hides no more than this hides only its padding. */
const OVERFLOW_TOLERANCE = spacing.compact;
/** The two heights arrive separately, and a pane can seem to overflow in between. */
const DEBOUNCE_MS = 20;

export type PaneOverflow = ReturnType<typeof usePaneOverflow>;

/**
 * Tracks how the content of the pane that takes `paneProps` exceeds it. The results are shared
 * values, so that measuring a new question renders nothing.
 */
export function usePaneOverflow() {
  const isOverflowing = useSharedValue(false);
  const hasMoreBelow = useSharedValue(false);
  return useMemo(() => {
    const metrics = { paneHeight: Infinity, contentHeight: 0, offset: 0 };
    const publishOverflow = debounce(() => {
      const hiddenHeight = metrics.contentHeight - metrics.paneHeight;
      isOverflowing.set(hiddenHeight > OVERFLOW_TOLERANCE);
      hasMoreBelow.set(hiddenHeight - metrics.offset > OVERFLOW_TOLERANCE);
    }, DEBOUNCE_MS);
    function updateMetrics(changes: Partial<typeof metrics>) {
      Object.assign(metrics, changes);
      publishOverflow();
    }
    const paneProps = {
      onLayout: ({ nativeEvent }) =>
        updateMetrics({ paneHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_, contentHeight) =>
        updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) =>
        updateMetrics({ offset: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
    } satisfies ScrollViewProps;
    return { isOverflowing, hasMoreBelow, paneProps };
  }, [hasMoreBelow, isOverflowing]);
}
