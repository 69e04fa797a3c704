import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@amberlane/dev/server/expoCli';
import { EXPORT_DIRECTORY, REPOSITORY_DIRECTORY, RUN_NAME } from './settings';

async function removeExport() {
  await rm(EXPORT_DIRECTORY, { recursive: true, force: true });
}

/** Playwright's global setup, which must be a default export. It returns the global teardown. */
export default async function exportPreview() {
  const canReuseExport =
    process.env.E2E_REUSE_EXPORT === '1' && existsSync(path.join(EXPORT_DIRECTORY, 'index.html'));
  if (!canReuseExport) {
    const cliArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
    await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
      cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    });
  }
  // Only a run with a chosen E2E_RUN_NAME can find its export again.
  return RUN_NAME === String(process.pid) ? removeExport : undefined;
}
