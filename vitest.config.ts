import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{contracts,backend,admin,dev}/test/**/*.test.ts',
      'driver/test/{services,config}/**/*.test.ts',
    ],
    // Workers inherit this flag, so they can load TypeScript.
    execArgv: ['--import', new URL('backend/test/support/registerTsx.js', import.meta.url).href],
    globalSetup: 'backend/test/support/checkDatabaseServer.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
