import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, normalizePath } from 'vite';

const source = normalizePath(fileURLToPath(new URL('../../src', import.meta.url)));

// Libraries ship their browser halves as `.web.*` files.
const plainExtensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [...plainExtensions.map((extension) => `.web${extension}`), ...plainExtensions];

const worklets = {
  name: 'worklets',
  async transform(code, filename) {
    if (!filename.startsWith(source) || !code.includes('react-native-reanimated')) return null;
    const plugins = ['react-native-worklets/plugin'];
    const result = await transformAsync(code, {
      filename,
      plugins,
      configFile: false,
      sourceMaps: true,
    });
    return { code: result.code, map: result.map };
  },
};

export default defineConfig({
  plugins: [react(), worklets],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { '@': source, 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // flash-message ships JSX in `.js` files.
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  server: { port: Number(process.env.PREVIEW_PORT ?? 5174), strictPort: true },
  clearScreen: false,
});
