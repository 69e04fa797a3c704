import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium, getPhoneViewport, RUN_DIRECTORY } from './support/settings';

export default defineConfig({
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 180_000, use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 180_000 },
  ],
  tsconfig: './tsconfig.json',
  globalSetup: ['./support/exportPreview.ts', './support/consoleBuild.ts'],
  outputDir: path.join(RUN_DIRECTORY, 'artifacts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: getPhoneViewport(),
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--disable-gpu',
        // Hinting rounds glyph widths to whole pixels, which phones do not do.
        '--font-render-hinting=none',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
});
