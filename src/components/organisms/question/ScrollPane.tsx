import {
  type ComponentRef,
  memo,
  type PropsWithChildren,
  useLayoutEffect,
  useRef,
} from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../../theme';

interface Props extends PropsWithChildren {
  /** The pane returns to its top when this changes, and keeps its offset otherwise. */
  contentId: string;
  testID: string;
  style?: StyleProp<ViewStyle>;
}

export const ScrollPane = memo(function ScrollPaneView({
  contentId,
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
      contentContainerStyle={styles.content}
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
