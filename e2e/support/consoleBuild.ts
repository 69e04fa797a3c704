import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { REPOSITORY_DIRECTORY } from './settings';

/** A Playwright global setup, which must be a default export. An overlapping run keeps its assets. */
export default async function buildConsole() {
  await promisify(exec)('npm run build --workspace admin -- --no-emptyOutDir', { cwd: REPOSITORY_DIRECTORY });
}
