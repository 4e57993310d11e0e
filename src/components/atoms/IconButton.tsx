import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '../../config/icons';
import { type ColorName, colors, radii } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  label: string;
  color?: ColorName;
  /** Set for a button that opens and closes a panel. */
  isExpanded?: boolean;
  onPress(): void;
}

export const IconButton = memo(function IconButtonView({
  icon: ButtonIcon,
  label,
  color = 'navy',
  isExpanded,
  onPress,
}: Props) {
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

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.lg },
  expanded: { backgroundColor: colors.paleLime },
});
