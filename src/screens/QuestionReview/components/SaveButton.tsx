import { StyleSheet } from 'react-native';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { BookmarkIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useMistakes } from '../../../hooks/useMistakes';
import type { QuestionReference } from '../../../modules/mistakes/notes';
import { useTheme } from '../../../theme';

export function SaveButton({ question }: { question: QuestionReference }) {
  const { colors } = useTheme();
  const { setSaved } = useStores().mistakes;
  const isSaved = useMistakes().savedIds.has(question.questionId);
  return (
    <Touchable
      role="checkbox"
      aria-label="Save to Mistakes"
      aria-checked={isSaved}
      onPress={() => setSaved(question, !isSaved)}
      style={styles.button}
    >
      <BookmarkIcon
        size={20}
        color={colors.action}
        fill={isSaved ? colors.action : 'none'}
      />
      {/* The header's slot has a fixed width. */}
      <Text variant="captionBold" color="action" maxFontSizeMultiplier={1.2}>
        {isSaved ? 'Saved' : 'Save'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
