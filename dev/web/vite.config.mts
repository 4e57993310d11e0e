import { existsSync, readFileSync } from 'node:fs';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLET_PLUGINS = ['react-native-worklets/plugin'];
const WORKLET_PATTERN = /worklet|react-native-(reanimated|gesture-handler)/;

/** Babel is the slowest step of a build, so it skips the files that can hold no worklet. */
function getBabelOptions(moduleId: string) {
  const canHoldWorklet =
    WORKLET_PATTERN.test(moduleId) ||
    (existsSync(moduleId) &&
      WORKLET_PATTERN.test(readFileSync(moduleId, 'utf8')));
  return { plugins: canHoldWorklet ? WORKLET_PLUGINS : [] };
}

/** The dev server pre-bundles libraries without the app's plugins. Reanimated's own worklets need no Babel on the web. */
const libraryWorkletsPlugin: Plugin = {
  name: 'library-worklets',
  transform: {
    filter: { id: /react-native-gesture-handler/, code: WORKLET_PATTERN },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        plugins: WORKLET_PLUGINS,
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({ babel: getBabelOptions })],
  optimizeDeps: { rolldownOptions: { plugins: [libraryWorkletsPlugin] } },
  server: { host: '127.0.0.1' },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
});
