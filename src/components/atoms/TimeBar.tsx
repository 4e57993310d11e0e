import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { type ColorRole, createThemedStyles, useTheme } from '../../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color: ColorRole;
  height: number;
  transitionMs: number;
}

/** Animates on the UI thread. With reduced motion, Reanimated jumps to each value instead. */
export function TimeBar({ fraction, color, height, transitionMs }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scaleX: withTiming(fraction, {
          duration: transitionMs,
          easing: Easing.linear,
        }),
      },
    ],
  }));
  return (
    <View style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          { height, backgroundColor: colors[color] },
          fillStyle,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { backgroundColor: colors.border },
  fill: { transformOrigin: 'left' },
}));
