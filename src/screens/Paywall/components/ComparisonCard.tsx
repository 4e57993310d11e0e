import { compact } from 'es-toolkit';
import { View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { CheckIcon, MinusIcon } from '../../../config/icons';
import { useFontScale, useLayout } from '../../../hooks/useLayout';
import { useTheme } from '../../../theme';
import type { Allowance, ComparisonRow } from '../comparison';
import { useStyles } from '../styles';

const CELL_WIDTH = 62;
const MIN_FEATURE_WIDTH = 110;

function describeAllowance(allowance: Allowance): string {
  if (typeof allowance === 'string') {
    return allowance;
  }
  return allowance ? 'Included' : 'Not included';
}

function AllowanceMark({ allowance }: { allowance: Allowance }) {
  const { colors } = useTheme();
  if (typeof allowance === 'string') {
    return (
      <Text variant="captionBold" color="text" isCentred>
        {allowance}
      </Text>
    );
  }
  return allowance ? (
    <CheckIcon size={20} color={colors.good} />
  ) : (
    <MinusIcon size={20} color={colors.outline} />
  );
}

/** With a `cellWidth` of null, the allowances are lines under the feature. */
function FeatureRow({
  row: { feature, detail, free, premium },
  cellWidth,
}: {
  row: ComparisonRow;
  cellWidth: number | null;
}) {
  const styles = useStyles();
  const allowanceLines = [
    `Free: ${describeAllowance(free)}`,
    `Premium: ${describeAllowance(premium)}`,
  ];
  return (
    <Row
      accessible
      role="group"
      aria-label={compact([feature, detail, ...allowanceLines]).join('. ')}
      gap="xs"
      style={styles.featureRow}
    >
      <Column gap="none" fill>
        <Text variant="label">{feature}</Text>
        {detail && <Text variant="caption">{detail}</Text>}
        {cellWidth === null && <Text>{allowanceLines.join('\n')}</Text>}
      </Column>
      {cellWidth !== null &&
        [free, premium].map((allowance, index) => (
          <View key={index} style={[styles.cell, { width: cellWidth }]}>
            <AllowanceMark allowance={allowance} />
          </View>
        ))}
    </Row>
  );
}

export function ComparisonCard({
  title,
  rows,
}: {
  title: string;
  rows: readonly ComparisonRow[];
}) {
  const fontScale = useFontScale();
  const { cardContentWidth } = useLayout();
  const hasColumns =
    fontScale * (MIN_FEATURE_WIDTH + 2 * CELL_WIDTH) <= cardContentWidth;
  const cellWidth = hasColumns ? fontScale * CELL_WIDTH : null;
  return (
    <Card gap="sm">
      <Row gap="xs">
        <Text role="heading" variant="cardTitle" color="heading" fill>
          {title}
        </Text>
        {hasColumns &&
          ['Free', 'Premium'].map(name => (
            <Text
              key={name}
              aria-hidden
              variant="captionBold"
              isCentred
              style={{ width: cellWidth }}
            >
              {name}
            </Text>
          ))}
      </Row>
      {rows.map(row => (
        <FeatureRow key={row.feature} row={row} cellWidth={cellWidth} />
      ))}
    </Card>
  );
}
