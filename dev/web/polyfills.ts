// What the app uses from React Native and react-native-web lacks.
import {
  AccessibilityInfo,
  Appearance,
  Switch,
  type SwitchProps,
} from 'react-native';
import { mapProps } from './mapProps';

const SWITCH_HEIGHT = 26;
const TOUCH_SLOP = 10;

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

// On a phone a swipe cancels the press under it, but a browser ends a mouse drag with a click.
let pointerDownX = 0;
addEventListener('pointerdown', event => (pointerDownX = event.clientX), true);
addEventListener(
  'click',
  event => {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && Math.abs(event.clientX - pointerDownX) > TOUCH_SLOP) {
      event.stopPropagation();
    }
  },
  true,
);
