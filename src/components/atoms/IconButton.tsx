import { memo } from 'react';
import type { Icon } from '../../config/icons';
import {
  type ColorRole,
  createThemedStyles,
  radii,
  useTheme,
} from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  label: string;
  color?: ColorRole;
  /** Set for a button that opens and closes a panel. */
  isExpanded?: boolean;
  onPress(): void;
}

export const IconButton = memo(function IconButtonView({
  icon: ButtonIcon,
  label,
  color = 'action',
  isExpanded,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, isExpanded && styles.expanded]}
    >
      <ButtonIcon size={22} color={colors[color]} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', borderRadius: radii.lg },
  expanded: { backgroundColor: colors.selectedFill },
}));
