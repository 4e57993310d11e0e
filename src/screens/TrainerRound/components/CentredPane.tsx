import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollPane } from '../../../components/organisms/question/ScrollPane';
import { contentStyles } from '../../../components/templates/Screen';
import { spacing } from '../../../theme';

/** Fills the space above the controls, and scrolls only if `children` do not fit. */
export function CentredPane(props: PropsWithChildren<{ contentId: string }>) {
  return (
    <ScrollPane
      testID="centred-pane"
      contentContainerStyle={[contentStyles.column, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.compact },
});
