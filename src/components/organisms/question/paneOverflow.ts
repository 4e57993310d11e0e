import { createRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { spacing } from '../../../theme';

/** A pane that hides no more than this hides only its padding. */
const OVERFLOW_TOLERANCE = spacing.compact;

interface OverflowState {
  /** The height by which the content exceeds the pane. */
  hiddenHeight: number;
  scrollOffset: number;
}

export type PaneOverflow = ReturnType<typeof createPaneOverflow>;

export function isOverflowing({ hiddenHeight }: OverflowState): boolean {
  return hiddenHeight > OVERFLOW_TOLERANCE;
}

export function hasMoreBelow(state: OverflowState): boolean {
  return state.hiddenHeight - state.scrollOffset > OVERFLOW_TOLERANCE;
}

/**
 * Creates a store of how the content of the pane that takes `paneProps` exceeds it. Call `measurePane`
 * whenever the content or the space around the pane changes.
 */
export function createPaneOverflow() {
  const ref = createRef<ScrollView>();
  const store = createStore<OverflowState>(() => ({
    hiddenHeight: 0,
    scrollOffset: 0,
  }));

  function measurePane(): void {
    const pane = ref.current?.getNativeScrollRef();
    store.setState({
      hiddenHeight: pane ? pane.scrollHeight - pane.clientHeight : 0,
    });
  }

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) =>
    store.setState({ scrollOffset: nativeEvent.contentOffset.y });
  const paneProps = { ref, onScroll, scrollEventThrottle: 16 };
  return { ...store, paneProps, measurePane };
}
