import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../theme';
import { Touchable } from '../atoms/Touchable';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row takes taps, since a switch alone is under 44 points high. A screen reader uses the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps}>
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={value ? colors.switchThumbOn : colors.switchThumbOff}
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
          style={styles.switch}
        />
      </ListRow>
    </Touchable>
  );
}

// On iOS, Switch aligns itself to the top of its row by default.
const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
