import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/globalSetup.ts',
    setupFiles: 'test/setup.ts',
    // Each file has its own database, so files can share their loaded modules.
    isolate: false,
    // Enough to keep two cores busy, and few enough for PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
