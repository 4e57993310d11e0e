import { createThemedStyles, radii, spacing } from '../../theme';
import { Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';
import { Touchable, type TouchableProps } from '../atoms/Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

export function Pill({ label, isSelected, style, ...props }: PillProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isSelected}
      style={[
        styles.pill,
        isSelected && styles.selected,
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Text
        variant={isSelected ? 'label' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        isCentred
      >
        {label}
      </Text>
    </Touchable>
  );
}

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
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" wrap>
      {options.map(option => (
        <Pill
          key={option.value}
          role="radio"
          aria-label={option.spokenLabel ?? option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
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
  disabled: { opacity: 0.4 },
}));
