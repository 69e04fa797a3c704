import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';
import type { Supervisor } from './runSupervised';

export const FIRST_METRO_PORT = 8081;

interface MetroOptions {
  workspace: 'dev' | 'driver';
  cliArguments: string[];
  environment: Record<string, string>;
  /** Gives Expo the terminal, for its QR code and key commands. Otherwise only its errors are shown. */
  isInteractive: boolean;
}

export function startMetro(supervisor: Supervisor, options: MetroOptions): void {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...options.cliArguments], {
    cwd: path.join(import.meta.dirname, '../..', options.workspace),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...options.environment },
    stdio: options.isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  });
  const childExit = once(child, 'exit');
  child.on('exit', (exitCode) => supervisor.shutDown(exitCode ?? 1));
  supervisor.addCleanup(async () => {
    child.kill();
    await childExit;
  });
}
