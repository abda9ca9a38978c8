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
  // The content security policy allows no font from a data: address.
  build: { assetsInlineLimit: 0 },
  server: {
    port: Number(WEB_PORT),
    strictPort: true,
    proxy: { '^/(?!web/)': { target: SERVER_URL } },
  },
});
