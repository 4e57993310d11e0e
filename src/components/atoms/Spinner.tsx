import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme, type ColorRole } from '../../theme';

interface Props extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  label: string;
  color?: ColorRole;
}

export function Spinner({ label, color = 'action', ...props }: Props) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      // Unlike View, this component does not map `aria-label` on phones.
      accessibilityLabel={label}
      color={colors[color]}
      {...props}
    />
  );
}
