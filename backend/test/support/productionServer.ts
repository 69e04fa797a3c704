import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const BACKEND_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export async function buildProductionServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: BACKEND_DIRECTORY });
}

/** Runs the built server with `environment` alone. Rejects with its stderr if it exits before listening. */
export async function startProductionServer(environment: Record<string, string | undefined>) {
  const child = spawn(process.execPath, ['dist/server.js'], { cwd: BACKEND_DIRECTORY, env: environment });
  const errorOutput = text(child.stderr);
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server listening')) resolve(JSON.parse(line).url);
    });
    void exitCode.then(async (code) => reject(new Error(`Exit code ${code}: ${await errorOutput}`)));
  });

  return {
    url,
    pid: child.pid,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
