import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { BlockOfType } from '../../../content/types';
import { colors, radii } from '../../../theme';
import { sumBy } from '../../../utils/collections';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { CELL_PADDING, getColumnWidths } from './columnWidths';

interface Props {
  block: BlockOfType<'table'>;
  width: number;
}

export function DataTable({ block, width }: Props) {
  const { fontScale } = useWindowDimensions();
  const rows = [block.columns, ...block.rows];
  const columnWidths = getColumnWidths(rows, width, fontScale);
  const isScrollable =
    sumBy(columnWidths, columnWidth => columnWidth) > width + 1;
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
      <ScrollView
        horizontal
        scrollEnabled={isScrollable}
        tabIndex={isScrollable ? 0 : -1}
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
                  color="ink"
                  style={[
                    styles.cell,
                    columnIndex > 0 && styles.value,
                    { width: columnWidths[columnIndex] },
                  ]}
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

const styles = StyleSheet.create({
  table: {
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  headerRow: { backgroundColor: colors.quietFill },
  cell: { padding: CELL_PADDING },
  value: { textAlign: 'right' },
});
