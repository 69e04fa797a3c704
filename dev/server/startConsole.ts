import path from 'node:path';
import { createServer } from 'vite';
import { findFreePort } from './network';
import type { Supervisor } from './runSupervised';

const FIRST_CONSOLE_PORT = 5173;

/** Serves the office console with hot reload, and resolves to its URL. */
export async function startConsole(supervisor: Supervisor, apiUrl: string): Promise<string> {
  const port = await findFreePort(FIRST_CONSOLE_PORT);
  const viteServer = await createServer({
    root: path.join(import.meta.dirname, '../../admin'),
    clearScreen: false,
    logLevel: 'warn',
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      // In production, the console and the API have the same origin.
      proxy: { '/admin/api/': apiUrl, '^/(?!admin/)': { target: apiUrl, ws: true } },
    },
  });
  supervisor.addCleanup(() => viteServer.close());
  await viteServer.listen();
  return `http://localhost:${port}/admin/`;
}
