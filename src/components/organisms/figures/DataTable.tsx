import { sum } from 'es-toolkit';
import { ScrollView, View } from 'react-native';
import type { BlockOfType } from '../../../content/types';
import { useFontScale } from '../../../hooks/useLayout';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import {
  CELL_BORDER_WIDTH,
  CELL_PADDING,
  getColumnAlignments,
  getColumnWidths,
} from './tableColumns';

interface Props {
  block: BlockOfType<'table'>;
  width: number;
}

export function DataTable({ block, width }: Props) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const rows = [block.columns, ...block.rows];
  const columnWidths = getColumnWidths(block, width, fontScale);
  const cellStyles = getColumnAlignments(block).map((textAlign, index) => [
    styles.cell,
    index > 0 && styles.divider,
    { width: columnWidths[index], textAlign },
  ]);
  const isScrollable = sum(columnWidths) > width + 1;
  const describeRow = (row: string[], rowIndex: number) =>
    rowIndex === 0
      ? `Columns: ${row.join(', ')}`
      : row.map((cell, index) => `${block.columns[index]}: ${cell}`).join(', ');

  return (
    <Column>
      <Text variant="label">{block.title}</Text>
      {isScrollable && (
        <Text variant="caption">Scroll sideways for more columns.</Text>
      )}
      {/* The key resets the scroll offset. A table that fits has none, and reuses the last one's cells. */}
      <ScrollView
        key={isScrollable ? block.title : undefined}
        horizontal
        scrollEnabled={isScrollable}
        persistentScrollbar
      >
        <View role="table" aria-label={block.title} style={styles.table}>
          {rows.map((row, rowIndex) => (
            <View
              key={rowIndex}
              accessible
              role="row"
              aria-label={describeRow(row, rowIndex)}
              style={[styles.row, rowIndex === 0 && styles.headerRow]}
            >
              {row.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  role={rowIndex === 0 ? 'columnheader' : 'cell'}
                  variant={rowIndex === 0 ? 'captionBold' : 'body'}
                  color="text"
                  style={cellStyles[columnIndex]}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    borderBottomWidth: CELL_BORDER_WIDTH,
    borderBottomColor: colors.border,
  },
  headerRow: { backgroundColor: colors.quietFill },
  cell: {
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.xs,
    fontVariant: ['tabular-nums'],
  },
  divider: {
    borderLeftWidth: CELL_BORDER_WIDTH,
    borderLeftColor: colors.border,
  },
}));
