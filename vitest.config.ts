import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{contracts,backend,admin,dev}/test/**/*.test.ts',
      'driver/test/{services,config}/**/*.test.ts',
    ],
    // Workers inherit this flag, so they can load TypeScript.
    execArgv: ['--import', 'tsx'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
