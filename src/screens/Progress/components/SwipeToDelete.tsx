import { type PropsWithChildren, useMemo, useState } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../../components/atoms/Text';
import { useStyles } from '../styles';

const START_DISTANCE = 10;
const DELETE_DISTANCE = 80;
const MAX_DISTANCE = 140;

interface Props extends PropsWithChildren {
  onDelete(): void;
  /** The list must stop scrolling during a swipe, which iOS does not do by itself. */
  onSwipeChange(isSwiping: boolean): void;
}

/** A long enough swipe calls `onDelete`. The row always closes on release, so a recycled row is never open. */
export function SwipeToDelete({ onDelete, onSwipeChange, children }: Props) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const rowStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: offset.get() }] }),
    [offset],
  );
  const { panHandlers } = useMemo(() => {
    const closeRow = () => {
      offset.set(withTiming(0, { duration: 150 }));
      setIsSwiping(false);
      onSwipeChange(false);
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        dx < -START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant() {
        setIsSwiping(true);
        onSwipeChange(true);
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dx }) =>
        offset.set(Math.max(-MAX_DISTANCE, Math.min(0, dx))),
      onPanResponderTerminate: closeRow,
      onPanResponderRelease(_, { dx }) {
        closeRow();
        if (dx <= -DELETE_DISTANCE) {
          onDelete();
        }
      },
    });
  }, [offset, onDelete, onSwipeChange]);

  return (
    <View {...panHandlers}>
      <View aria-hidden style={styles.swipeAction}>
        <Text variant="label" color="onDestructive">
          Delete
        </Text>
      </View>
      <Animated.View style={rowStyle}>{children}</Animated.View>
      {/* Releasing a mouse button over the row would otherwise also press it. */}
      {isSwiping && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}
