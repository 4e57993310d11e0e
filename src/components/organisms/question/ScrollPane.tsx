import { memo, type RefObject, useLayoutEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

interface Props extends ScrollViewProps {
  /** The pane returns to its top when this changes, and keeps its offset otherwise. */
  contentId: string;
  testID: string;
  ref?: RefObject<ScrollView | null>;
}

export const ScrollPane = memo(function ScrollPaneView({
  contentId,
  contentContainerStyle,
  ref,
  children,
  ...props
}: Props) {
  const ownRef = useRef<ScrollView>(null);
  const scrollView = ref ?? ownRef;
  useLayoutEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
    scrollView.current?.flashScrollIndicators();
  }, [contentId, scrollView]);
  return (
    <ScrollView
      ref={scrollView}
      persistentScrollbar
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    >
      {children}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.compact,
  },
});
