import { View } from 'react-native';
import type { CalculatorKey } from '../../../modules/calculator/calculator';
import { groupKeys } from '../../../modules/trainers/calculator/keys';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { getSpokenKeyName } from '../player/CalculatorPad';

const KEY_SIZE = 28;

/** Shows each number as text, and each other key as a key. */
export function KeySequence({ keys }: { keys: readonly CalculatorKey[] }) {
  const styles = useStyles();
  const groups = groupKeys(keys);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Keys: ${groups.map(getSpokenKeyName).join(', ')}`}
      gap="xs"
      wrap
    >
      {groups.map((group, index) =>
        /^[\d.]/.test(group) ? (
          <Text key={index} variant="cardTitle" style={styles.number}>
            {group}
          </Text>
        ) : (
          <View key={index} style={styles.key}>
            <Text
              variant={group.length > 1 ? 'label' : 'header'}
              color="onHero"
              isCentred
            >
              {group}
            </Text>
          </View>
        ),
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  number: { flexShrink: 1 },
  key: {
    minWidth: KEY_SIZE,
    minHeight: KEY_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.heroControl,
  },
}));
