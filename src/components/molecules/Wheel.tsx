import WheelPicker, {
  type RenderItem,
  withVirtualized,
} from '@quidone/react-native-wheel-picker';
import { type AccessibilityActionEvent, View } from 'react-native';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
} from '../../theme';
import { Text } from '../atoms/Text';

const VirtualizedWheelPicker = withVirtualized(WheelPicker);

const VISIBLE_OPTION_COUNT = 5;
const WIDTH = 88;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface WheelOption {
  value: string;
}

interface Props {
  label: string;
  options: readonly WheelOption[];
  value: string;
  onChange(value: string): void;
}

function OptionLabel({ value }: WheelOption) {
  return (
    <View style={useStyles().option}>
      <Text variant="digits" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {value}
      </Text>
    </View>
  );
}

const renderOption: RenderItem<WheelOption> = ({ item }) => (
  <OptionLabel value={item.value} />
);

/** A screen reader sees one adjustable control. It is a virtualised list, so keep it out of scroll views. */
export function Wheel({ label, options, value, onChange }: Props) {
  const styles = useStyles();

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    const index = options.findIndex(option => option.value === value);
    const nextOption =
      options[index + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (nextOption) {
      onChange(nextOption.value);
    }
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={value}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
    >
      <View aria-hidden>
        <VirtualizedWheelPicker
          data={options}
          value={value}
          width={WIDTH}
          itemHeight={sizes.button}
          visibleItemCount={VISIBLE_OPTION_COUNT}
          enableScrollByTapOnItem
          renderItem={renderOption}
          overlayItemStyle={styles.selection}
          onValueChanged={({ item }) => onChange(item.value)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The library draws this over the selected option, so it must be translucent.
  selection: {
    borderRadius: radii.lg,
    backgroundColor: colors.selected,
    opacity: 0.12,
  },
}));
