import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Chip } from '../../../components/atoms/Chip';
import { CheckIcon } from '../../../config/icons';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { useStores } from '../../../context/StoresContext';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  spacing,
} from '../../../theme';

const VISIBLE_MS = 500;
const FADE_MS = 200;

/** Frames the item and says "Right" for a moment, without delaying the next item or moving anything. */
export const RightFlash = memo(function RightFlashView() {
  const { round } = useStores();
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // A subscription, not a selector, so that an answer does not render this component.
  useEffect(
    () =>
      round.subscribe(({ current }, previous) => {
        if (current?.attempts !== previous.current?.attempts) {
          opacity.set(current?.attempts.at(-1)?.isCorrect ? 1 : 0);
          // With reduced motion, Reanimated would otherwise skip the delay, and nothing would show.
          opacity.set(
            withDelay(
              VISIBLE_MS,
              withTiming(0, { duration: FADE_MS }),
              ReduceMotion.Never,
            ),
          );
        }
      }),
    [opacity, round],
  );

  return (
    <Animated.View
      testID="right-flash"
      aria-hidden
      style={[styles.frame, opacityStyle]}
    >
      <View style={styles.badge}>
        <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
          <Chip icon={CheckIcon} label="Right" tone="good" />
        </MaxFontScaleContext>
      </View>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    alignItems: 'center',
    borderWidth: 3,
    borderColor: colors.right,
    pointerEvents: 'none',
  },
  badge: {
    marginTop: -spacing.md - 2,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.right,
  },
}));
