import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useTapGuard } from '../../hooks/useTapGuard';
import { sizes } from '../../theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn'
> {
  style?: StyleProp<ViewStyle>;
  /** Set for a control that is tapped in quick series, such as Next or a keypad's key. Otherwise a double tap acts once. */
  isRepeatable?: boolean;
}

/** The base of every control: a button by default, 44 points or more, dimmed while pressed, and behind the tap guard. */
export function Touchable({
  style,
  isRepeatable,
  onPress,
  ...props
}: TouchableProps) {
  const { ref, recordTouch, acceptPress } = useTapGuard(isRepeatable);
  return (
    <Pressable
      ref={ref}
      role="button"
      onPressIn={recordTouch}
      onPress={event => acceptPress() && onPress?.(event)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
