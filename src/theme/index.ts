export * from './colors';
export * from './radii';
export * from './shadows';
export * from './sizes';
export * from './spacing';
export * from './typography';
