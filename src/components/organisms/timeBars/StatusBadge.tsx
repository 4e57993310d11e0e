import { StyleSheet, View } from 'react-native';
import {
  CheckIcon,
  ContrastIcon,
  FlagIcon,
  MinusIcon,
  XIcon,
} from '../../../config/icons';
import { outcomeTones, radii, tones, useTheme } from '../../../theme';

export const BAR_STATUSES = {
  right: { name: 'Right', icon: CheckIcon },
  half: { name: 'Half marks', icon: ContrastIcon },
  wrong: { name: 'Wrong', icon: XIcon },
  blank: { name: 'Blank', icon: MinusIcon },
  parked: { name: 'Parked', icon: FlagIcon },
};

export type BarStatus = keyof typeof BAR_STATUSES;

export function StatusBadge({ status }: { status: BarStatus }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[outcomeTones[status]];
  const StatusIcon = BAR_STATUSES[status].icon;
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <StatusIcon size={12} strokeWidth={3} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
