import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
} from 'react';
import { Appearance, useColorScheme } from 'react-native';
import type { ColorScheme } from './colors';
import { type Theme, themes } from './themes';

const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: ColorScheme | 'system' }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Native views, such as the keyboard and the scroll indicators, follow this override.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ThemeContext
      value={themes[appearance === 'system' ? systemScheme : appearance]}
    >
      {children}
    </ThemeContext>
  );
}
