import { inRange } from 'es-toolkit';
import { type RefObject, useLayoutEffect, useState } from 'react';
import type { GestureResponderEvent, View } from 'react-native';

/** A tap this soon after something appears was aimed before it could be seen. */
const REACTION_TIME_MS = 350;
/** The furthest that a finger drifts between the two taps of a double tap, in points. */
const DOUBLE_TAP_RADIUS = 40;

interface Control {
  ref: RefObject<View | null>;
  /** The latest accepted tap when the control mounted. */
  tapBeforeMount: Tap | null;
  mountedAtMs: number;
  /** The touch in progress. A screen reader presses without one. */
  pendingTap: Tap | null;
}

interface Tap {
  control: Control;
  /** The control's position on screen when it was touched. */
  controlPosition: string;
  pageX: number;
  pageY: number;
  /** On the touch screen's clock, so that a busy JavaScript thread does not stretch an interval. */
  timestamp: number;
  receivedAtMs: number;
  isAccidental: boolean;
}

// Shared by every control, since one tap can replace the whole screen.
let lastTap: Tap | null = null;

function measurePosition({ ref }: Control): string {
  const rect = ref.current?.getBoundingClientRect();
  return rect ? `${rect.x},${rect.y}` : 'unmounted';
}

/** True if `tap` mounted `control`, or uncovered it by removing or moving the control that it hit. */
function wasRevealedBy(control: Control, tap: Tap): boolean {
  return (
    control.tapBeforeMount === tap ||
    measurePosition(tap.control) !== tap.controlPosition
  );
}

function isAccidentalTouch(
  control: Control,
  { nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent,
  isRepeatable: boolean,
): boolean {
  if (!lastTap) {
    return false;
  }
  const intervalMs = timestamp - lastTap.timestamp;
  const isAtSamePoint =
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) <=
    DOUBLE_TAP_RADIUS;
  if (isAtSamePoint && inRange(intervalMs, REACTION_TIME_MS)) {
    return control === lastTap.control
      ? !isRepeatable
      : wasRevealedBy(control, lastTap);
  }
  const mountDelayMs = control.mountedAtMs - lastTap.receivedAtMs;
  const hasJustAppeared =
    control.tapBeforeMount === lastTap &&
    inRange(intervalMs - mountDelayMs, REACTION_TIME_MS);
  // The user can aim at the prompt result of their own tap, but not at that of a timer or a slow load.
  const wasAimedAt = !isAtSamePoint && mountDelayMs < REACTION_TIME_MS;
  return hasJustAppeared && !wasAimedAt;
}

/**
 * Keeps a tap from acting on what has just appeared under the finger. It delays nothing: a press
 * is accepted or dropped at once. `isRepeatable` accepts every tap of a quick series on the control.
 */
export function useTapGuard(isRepeatable = false) {
  const [control] = useState<Control>(() => ({
    ref: { current: null },
    tapBeforeMount: null,
    mountedAtMs: 0,
    pendingTap: null,
  }));
  useLayoutEffect(() => {
    control.tapBeforeMount = lastTap;
    control.mountedAtMs = Date.now();
  }, [control]);

  const isAccidental = (event: GestureResponderEvent) =>
    isAccidentalTouch(control, event, isRepeatable);

  function recordTouch(event: GestureResponderEvent): void {
    const { pageX, pageY, timestamp } = event.nativeEvent;
    control.pendingTap = {
      control,
      controlPosition: measurePosition(control),
      pageX,
      pageY,
      timestamp,
      receivedAtMs: Date.now(),
      isAccidental: isAccidental(event),
    };
  }

  /** Call once for each press. Returns false if the press must be dropped. */
  function acceptPress(): boolean {
    const tap = control.pendingTap;
    control.pendingTap = null;
    if (tap?.isAccidental) {
      return false;
    }
    lastTap = tap;
    return true;
  }

  return { ref: control.ref, isAccidental, recordTouch, acceptPress };
}
