import { type Colors, type ColorScheme, createColors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: createColors('light') },
  dark: { scheme: 'dark', colors: createColors('dark') },
};
