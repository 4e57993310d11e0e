import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  server: { host: '127.0.0.1' },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
});
