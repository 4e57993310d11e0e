import { type ComponentProps, useCallback, useRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  type ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { type FieldRef, FormContext } from '../../context/FormContext';
import { spacing } from '../../theme';
import { Screen, ScrollingContent } from './Screen';

interface Props extends Omit<ComponentProps<typeof Screen>, 'isScrollable'> {
  /** Scrolls back to the top when the keyboard closes. */
  returnsToTop?: boolean;
}

/** A screen whose footer stays above the keyboard, and whose focused field stays in view with its error. */
export function FormScreen({ returnsToTop, children, ...screenProps }: Props) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<FieldRef | null>(null);

  const scrollToField = useCallback(() => {
    focusedField.current?.current?.measureLayout(content.current!, (_, y) =>
      scrollView.current?.scrollTo({ y }),
    );
  }, []);

  const setFocusedField = useCallback(
    (field: FieldRef | null) => {
      focusedField.current = field;
      if (Keyboard.isVisible()) {
        scrollToField();
      }
    },
    [scrollToField],
  );

  /** The keyboard resizes the scroll view as it opens and closes. */
  function handleResize() {
    if (focusedField.current?.current) {
      scrollToField();
    } else if (returnsToTop) {
      scrollView.current?.scrollTo({ y: 0 });
    }
  }

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen {...screenProps} isScrollable={false}>
        <ScrollingContent ref={scrollView} onLayout={handleResize}>
          {/* The content resizes when an error appears. */}
          <View
            ref={content}
            collapsable={false}
            onLayout={scrollToField}
            style={styles.content}
          >
            <FormContext value={setFocusedField}>{children}</FormContext>
          </View>
        </ScrollingContent>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md },
});
