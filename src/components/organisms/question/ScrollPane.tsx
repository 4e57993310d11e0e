import { type ComponentRef, memo, useLayoutEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

interface Props extends ScrollViewProps {
  /** The pane returns to its top when this changes, and keeps its offset otherwise. */
  contentId: string;
  testID: string;
}

export const ScrollPane = memo(function ScrollPaneView({
  contentId,
  contentContainerStyle,
  children,
  ...props
}: Props) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  useLayoutEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
    scrollView.current?.flashScrollIndicators();
  }, [contentId]);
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
