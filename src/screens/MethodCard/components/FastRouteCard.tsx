import { View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
} from '../../../theme';

export function FastRouteCard({ steps }: { steps: readonly string[] }) {
  const styles = useStyles();
  return (
    <Card title="The fast route">
      {steps.map((step, index) => (
        <Row key={index} gap="compact" style={styles.step}>
          <View style={styles.number}>
            <Text
              variant="label"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {index + 1}
            </Text>
          </View>
          <Text color="text" fill style={styles.text}>
            {step}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { alignItems: 'flex-start' },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  // Centres the first line on the number.
  text: { paddingTop: 3 },
}));
