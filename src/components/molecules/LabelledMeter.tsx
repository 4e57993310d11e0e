import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme';
import { Column, Row } from '../atoms/Flex';
import { Meter } from '../atoms/Meter';
import { Text } from '../atoms/Text';

interface Props {
  label: string;
  valueText: string;
  fraction: number;
  color?: ColorRole;
}

export function LabelledMeter({ label, valueText, fraction, color }: Props) {
  return (
    <Column gap="xs">
      <Row gap="xs" wrap style={styles.labels}>
        <Text color="text" style={styles.text}>
          {label}
        </Text>
        <Text variant="label" style={styles.text}>
          {valueText}
        </Text>
      </Row>
      <Meter fraction={fraction} color={color} />
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
