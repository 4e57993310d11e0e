import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { Footer } from '../../../components/molecules/Footer';
import { useStores } from '../../../context/StoresContext';
import type { Option } from '../../../modules/trainers/items';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

// An option's height, as a fraction of the screen's.
const HEIGHT_FRACTION = 0.1;
const COMPACT_HEIGHT_FRACTION = 0.07;

interface Props {
  options: readonly Option[];
  /** Set where a figure needs the height. */
  isCompact?: boolean;
}

/** Two columns of answers at the foot of the screen. One tap answers. */
export function OptionPad({ options, isCompact }: Props) {
  const { submitAnswer } = useStores().round;
  const styles = useStyles();
  const minHeight = Math.max(
    sizes.touchTarget,
    useSafeAreaFrame().height *
      (isCompact ? COMPACT_HEIGHT_FRACTION : HEIGHT_FRACTION),
  );
  return (
    <Footer>
      <Row fill wrap style={styles.pad}>
        {options.map(({ text }, index) => (
          // The buttons outlive each item and are repeatable, so the tap guard drops no answer.
          // The round itself ignores a double tap.
          <Touchable
            key={index}
            isRepeatable
            onPress={() => submitAnswer(index)}
            style={[styles.option, { minHeight }]}
          >
            <Text
              variant={isCompact ? 'cardTitle' : 'header'}
              color="heading"
              isCentred
            >
              {text}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Footer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { alignItems: 'stretch', paddingVertical: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.quietFill,
  },
}));
