import { StyleSheet } from 'react-native';
import type { TextVariant } from '../../theme';
import { Column, Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';

export function BulletList({
  items,
  variant,
}: {
  items: readonly string[];
  variant?: TextVariant;
}) {
  return (
    <Column gap="xs">
      {items.map((item, index) => (
        <Row key={index} style={styles.item}>
          <Text aria-hidden variant={variant}>
            •
          </Text>
          <Text variant={variant} fill>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' } });
