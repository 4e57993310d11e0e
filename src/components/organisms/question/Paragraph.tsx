import { createThemedStyles, type TextVariant } from '../../../theme';
import { Text } from '../../atoms/Text';
import { splitByQuotes } from './highlight';

interface Props {
  text: string;
  /** The parts of `text` to highlight. */
  quotes?: readonly string[];
  variant?: TextVariant;
}

export function Paragraph({ text, quotes, variant = 'passage' }: Props) {
  const styles = useStyles();
  if (!quotes) {
    return (
      <Text variant={variant} color="text">
        {text}
      </Text>
    );
  }
  return (
    <Text variant={variant} color="text">
      {splitByQuotes(text, quotes).map((segment, index) =>
        segment.isHighlighted ? (
          <Text
            key={index}
            testID="highlight"
            variant={variant}
            color="text"
            style={styles.highlight}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: {
    backgroundColor: colors.highlight,
    textDecorationLine: 'underline',
  },
}));
