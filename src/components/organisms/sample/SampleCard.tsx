import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../atoms/Card';
import { Chip } from '../../atoms/Chip';
import { Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';

/** Labels its content as a sample, so that nobody takes it for their own result. */
export function SampleCard({ children }: PropsWithChildren) {
  return (
    <Card testID="sample">
      <Row accessible wrap>
        <Chip label="Sample" tone="brand" />
        <Text variant="caption" style={styles.caption}>
          Premium report, made-up data
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
