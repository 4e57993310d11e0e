export type { ColorRole } from './colors';
export * from './createThemedStyles';
export * from './radii';
export * from './shadows';
export * from './sizes';
export * from './spacing';
export * from './ThemeProvider';
export * from './tones';
export * from './typography';
