import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { spacing } from '../../../theme';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';

export const SWATCH_WIDTH = 24;
export const SWATCH_HEIGHT = 20;

export interface LegendItem {
  label: string;
  /** SVG content, drawn in a box of `SWATCH_WIDTH` by `SWATCH_HEIGHT`. */
  swatch: ReactNode;
}

interface Props extends PropsWithChildren {
  title?: string;
  /** The text alternative. It must give every value that the figure shows. */
  description: string;
  legend?: LegendItem[];
}

export function Figure({ title, description, legend = [], children }: Props) {
  return (
    <Column accessible role="img" aria-label={description}>
      {title && <Text variant="label">{title}</Text>}
      {legend.length > 1 && (
        <Row gap="xs" wrap style={styles.legend}>
          {legend.map(({ label, swatch }) => (
            <Row key={label} gap="xs" style={styles.item}>
              <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
                {swatch}
              </Svg>
              <Text variant="caption" color="text" style={styles.item}>
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md },
  item: { flexShrink: 1 },
});
