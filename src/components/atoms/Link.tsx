import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  color?: ColorRole;
  onPress(): void;
}

export function Link({ label, color = 'action', onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="label" color={color} isCentred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1 },
  label: { textDecorationLine: 'underline' },
});
