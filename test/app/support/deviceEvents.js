/* eslint-env jest */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { advanceSeconds } from './renderApp';

const LEAVING_STATES = Platform.select({
  ios: ['inactive', 'background'],
  android: ['background'],
});

export async function setAppState(appState) {
  act(() =>
    DeviceEventEmitter.emit('appStateDidChange', { app_state: appState }),
  );
  await advanceSeconds(0);
}

/** Locks the phone for `seconds`. Meanwhile no timer fires, and the monotonic clock is paused. */
export async function suspendApp(seconds = 0) {
  for (const appState of LEAVING_STATES) {
    await setAppState(appState);
  }
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
}

/** Android sends Back to the top modal's window if there is one, and otherwise to the activity. Waits for a dialog to open and to close. */
export async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (modal) {
    await advanceSeconds(1);
    fireEvent(modal, 'requestClose');
  } else {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
  await advanceSeconds(1);
}
