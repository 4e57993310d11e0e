// What the app uses from React Native and react-native-web lacks.
import {
  AccessibilityInfo,
  Appearance,
  Switch,
  type SwitchProps,
} from 'react-native';
import { mapProps } from './mapProps';

const SWITCH_HEIGHT = 26;

AccessibilityInfo.announceForAccessibilityWithOptions = () => {};

Object.assign(Appearance, {
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified') {
    document.body.style.colorScheme =
      scheme === 'unspecified' ? 'light dark' : scheme;
  },
});

// As on a phone, `thumbColor` applies in both states, and a tap does not reach the parent.
mapProps<SwitchProps>(Switch, ({ thumbColor, style }) => ({
  activeThumbColor: thumbColor,
  style: [{ height: SWITCH_HEIGHT }, style],
  onClick: (event: Event) => event.stopPropagation(),
}));
