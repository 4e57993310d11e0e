// `fireEvent.press` presses without a touch, as a screen reader does, so the tap guard accepts it.
// These functions send the responder events of a finger.
import { fireEvent } from '@testing-library/react-native';
import { View } from 'react-native';

const offsetsByTestId = new Map();

// React Native's Jest mock of a view lacks this method.
View.prototype.getBoundingClientRect = function () {
  return { x: 0, y: offsetsByTestId.get(this.props.testID) ?? 0 };
};

export function setControlOffset(testID, offset) {
  offsetsByTestId.set(testID, offset);
}

/** `touch` can set `pageX`, `pageY` and `timestamp`. By default every touch is at one point, now. */
export function createTouchEvent(touch) {
  return {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX: 0, pageY: 0, timestamp: Date.now(), ...touch },
  };
}

export function touchControl(element, touch) {
  const event = createTouchEvent(touch);
  fireEvent(element, 'responderGrant', event);
  fireEvent(element, 'responderRelease', event);
}
