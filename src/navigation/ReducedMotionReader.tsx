import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Reanimated starts its UI runtime on first use, which delays a launch. Render this after the first paint. */
export function ReducedMotionReader({
  onRead,
}: {
  onRead(isMotionReduced: boolean): void;
}) {
  const isMotionReduced = useReducedMotion();
  useEffect(() => onRead(isMotionReduced), [isMotionReduced, onRead]);
  return null;
}
