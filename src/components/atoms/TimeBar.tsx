import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  height: number;
  transitionMs: number;
}

/** Animates on the UI thread. With reduced motion, Reanimated jumps to each value instead. */
export function TimeBar({ fraction, color, height, transitionMs }: Props) {
  const fillStyle = useAnimatedStyle(
    () => ({
      transform: [
        {
          scaleX: withTiming(fraction, {
            duration: transitionMs,
            easing: Easing.linear,
          }),
        },
      ],
    }),
    [fraction, transitionMs],
  );
  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.fill, { height, backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.border },
  fill: { transformOrigin: 'left' },
});
