import type { Question } from '../../../content/types';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { findQuotedSentences } from './highlight';
import { Paragraph } from './Paragraph';

/** A question's explanation, and the sentences of its passage that hold the deciding words. */
export function Explanation({ question }: { question: Question }) {
  const styles = useStyles();
  const { stimulus, quotes = [] } = question;
  const sentences = findQuotedSentences(stimulus, quotes);
  return (
    <Column testID="explanation" style={styles.panel}>
      <Text role="heading" variant="label" color="heading">
        Explanation
      </Text>
      <Text color="text">{question.explanation}</Text>
      {sentences.length > 0 && (
        <Column testID="deciding-words" style={styles.quotation}>
          <Text role="heading" variant="captionBold">
            The deciding words
          </Text>
          {sentences.map(sentence => (
            <Paragraph
              key={sentence}
              variant="body"
              text={sentence}
              quotes={quotes}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    padding: spacing.compact,
    borderRadius: radii.lg,
    backgroundColor: colors.quietFill,
  },
  quotation: {
    padding: spacing.compact,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
