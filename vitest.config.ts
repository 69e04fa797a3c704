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
    // No test mocks a module, so a worker imports the backend once instead of once per file.
    isolate: false,
    // The default is one worker on two cores, and these tests often wait for PostgreSQL.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
