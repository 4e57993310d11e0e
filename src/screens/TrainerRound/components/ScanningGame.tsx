import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { Paragraph } from '../../../components/organisms/question/Paragraph';
import { ScrollPane } from '../../../components/organisms/question/ScrollPane';
import { contentStyles } from '../../../components/templates/Screen';
import { useStores } from '../../../context/StoresContext';
import type { SentenceItem } from '../../../modules/trainers/items';
import { createThemedStyles, spacing } from '../../../theme';
import { StimulusBadge } from './StimulusBadge';

/**
 * Each sentence is a button of the pane's whole width. A pressable span of text would be one line
 * high, and screen readers do not stop on it reliably.
 */
const SentenceList = memo(function SentenceListView({
  paragraphs,
}: Pick<SentenceItem, 'paragraphs'>) {
  const { submitAnswer } = useStores().round;
  const styles = useStyles();
  return paragraphs.flat().map(({ index, text }) => (
    <Touchable
      key={index}
      isRepeatable
      onPress={() => submitAnswer(index)}
      style={styles.sentence}
    >
      <Text variant="passage">{text}</Text>
    </Touchable>
  ));
});

export function ScanningGame({ item }: { item: SentenceItem }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.game}>
      <ScrollPane
        testID="scanning-prompt"
        contentId={item.id}
        style={styles.prompt}
        contentContainerStyle={contentStyles.column}
      >
        <Paragraph variant="stem" text={item.stem} quotes={[item.cue]} />
      </ScrollPane>
      <ScrollPane
        testID="scanning-passage"
        contentId={item.id}
        style={styles.passage}
        contentContainerStyle={[
          contentStyles.column,
          styles.sentences,
          { paddingBottom: spacing.md + bottom },
        ]}
      >
        <StimulusBadge noun="passage" isShared={item.sharesStimulus} />
        <SentenceList paragraphs={item.paragraphs} />
      </ScrollPane>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  game: { flex: 1 },
  prompt: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  passage: { backgroundColor: colors.surface },
  sentences: { gap: spacing.none },
  sentence: {
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
