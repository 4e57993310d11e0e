import { createThemedStyles, radii, spacing } from '../../theme';
import { Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function PillGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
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
            style={[styles.pill, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'label' : 'body'}
              color={isSelected ? 'onPrimary' : 'text'}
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

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
