import { StyleSheet } from 'react-native';
import type { ColorScheme } from './colors';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Returns a hook for the style sheet that `buildStyles` describes. Each theme's sheet is built once, on first use. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
