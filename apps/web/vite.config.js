import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const { WEB_PORT = '5173', SERVER_URL = 'http://localhost:4000' } = process.env;

export default defineConfig({
  base: '/web/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  clearScreen: false,
  // The server puts a fresh nonce in this one's place each time it sends the page.
  html: { cspNonce: 'CSP_NONCE' },
  build: {
    // The content security policy allows no font from a data: address.
    assetsInlineLimit: 0,
    rolldownOptions: {
      // React changes seldom, so browsers keep its file from one release to the next.
      output: {
        codeSplitting: {
          groups: [{ name: 'react', test: /node_modules.react(-dom|-router)?[\\/]/ }],
        },
      },
    },
  },
  server: {
    port: Number(WEB_PORT),
    strictPort: true,
    proxy: { '^/(?!web/|web$|$)': { target: SERVER_URL } },
  },
});
