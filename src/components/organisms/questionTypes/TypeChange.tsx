import { StyleSheet } from 'react-native';
import { ArrowRightIcon } from '../../../config/icons';
import {
  formatMarksPerMinute,
  formatTimeRatio,
} from '../../../config/questionTypePhrases';
import type { TypeFigures } from '../../../modules/questionTypes/typeFigures';
import { useTheme } from '../../../theme';
import { formatPercent } from '../../../utils/format';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';

const FORMATTERS: Record<string, (figures: TypeFigures) => string> = {
  Accuracy: figures => formatPercent(figures.accuracy),
  'Time against target': formatTimeRatio,
  'Marks a minute': formatMarksPerMinute,
};

export function TypeChange({
  before,
  after,
}: {
  before: TypeFigures;
  after: TypeFigures;
}) {
  const { colors } = useTheme();
  return (
    <Column>
      {Object.entries(FORMATTERS).map(([label, formatFigure]) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={`${label}: was ${formatFigure(before)}, now ${formatFigure(after)}`}
          gap="xs"
          wrap
          style={styles.row}
        >
          <Text color="text" style={styles.shrinking}>
            {label}
          </Text>
          <Row gap="xs" wrap style={styles.shrinking}>
            <Text>{formatFigure(before)}</Text>
            <ArrowRightIcon size={14} color={colors.textBody} />
            <Text variant="label">{formatFigure(after)}</Text>
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
});
