// Opens screens by route, so that only `resumeSession` depends on the layout of Home.
import { act, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { LauncherProvider } from '../../../src/navigation/LauncherProvider';
import { advanceSeconds, pressButton } from './renderApp';

export function getNavigation() {
  return screen.UNSAFE_getByType(LauncherProvider).props.navigation;
}

export function getRouteName() {
  return getNavigation().getCurrentRoute().name;
}

/** What the navigator passes to the native view of the top screen. */
export function getNativeScreenProps() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props;
}

export async function openScreen(name, params) {
  act(() => getNavigation().navigate(name, params, { pop: true }));
  await advanceSeconds(0);
}

export function resumeSession() {
  return pressButton(/^Resume/);
}
