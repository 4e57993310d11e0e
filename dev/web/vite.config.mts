import { existsSync, readFileSync } from 'node:fs';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLET_PATTERN = /worklet|react-native-(reanimated|gesture-handler)/;

/** Babel is the slowest step of a build, so it skips the files that can hold no worklet. */
function getBabelOptions(moduleId: string) {
  const canHoldWorklet =
    WORKLET_PATTERN.test(moduleId) ||
    (existsSync(moduleId) &&
      WORKLET_PATTERN.test(readFileSync(moduleId, 'utf8')));
  return { plugins: canHoldWorklet ? ['react-native-worklets/plugin'] : [] };
}

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({ babel: getBabelOptions })],
  server: { host: '127.0.0.1' },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
});
