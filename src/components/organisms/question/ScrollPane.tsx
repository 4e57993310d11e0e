import { memo, type RefObject, useLayoutEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

interface Props extends ScrollViewProps {
  /** The pane returns to its top when this changes, and keeps its offset otherwise. */
  contentId: string;
  testID: string;
  ref?: RefObject<ScrollView | null>;
}

/** Memoised, so that a new `contentId` alone does not render the scroll view. */
const PaddedScrollView = memo(function PaddedScrollViewContent({
  contentContainerStyle,
  ...props
}: Omit<Props, 'contentId'>) {
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
});

export function ScrollPane({ contentId, ref, ...props }: Props) {
  const ownRef = useRef<ScrollView>(null);
  const scrollView = ref ?? ownRef;
  useLayoutEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
    scrollView.current?.flashScrollIndicators();
  }, [contentId, scrollView]);
  return <PaddedScrollView ref={scrollView} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.compact,
  },
});
