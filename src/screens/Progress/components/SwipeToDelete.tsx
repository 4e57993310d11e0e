import { type PropsWithChildren, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from '../../../components/atoms/Text';
import { useStyles } from '../styles';

/** A long enough swipe calls `onDelete`. The row always closes on release, so a recycled row is never open. */
export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete(): void }>) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  function handleOpen() {
    swipeable.current?.close();
    onDelete();
  }

  const renderAction = () => (
    <View aria-hidden style={styles.swipeAction}>
      <Text variant="label" color="onDestructive">
        Delete
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      // Leaves rightward swipes to the navigator's back gesture.
      dragOffsetFromLeft={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableWillOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}
