import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  /** Lays the pills out as a grid. By default they share their row. */
  columnCount?: number;
  onChange(value: NoInfer<Value>): void;
}

export function PillGroup<Value extends string | number>({
  label,
  options,
  value,
  columnCount,
  onChange,
}: Props<Value>) {
  const gridStyle = columnCount
    ? ({ flexBasis: `${100 / (columnCount + 1)}%` } as const)
    : null;
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" wrap>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.spokenLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.pill, gridStyle, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'label' : 'body'}
              color={isSelected ? 'white' : 'ink'}
              isCentred
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
});
