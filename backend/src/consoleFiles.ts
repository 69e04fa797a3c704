import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import type { Config } from './config/environment';

// This file is directly in src/, so that the relative path also holds for the bundle in dist/.
const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../admin/dist', import.meta.url));

/** Leaflet replaces {s} in a tile URL with one of several subdomains. */
function getTileSources({ mapTiles }: Config): string[] {
  return mapTiles ? [new URL(mapTiles.url).origin.replace(/\/\/[^.]*\{s\}[^.]*/, '//*')] : [];
}

/** Serves the built console. Its router handles every path that is not a file. */
export function createConsoleRouter(config: Config): Router {
  const router = Router();
  router.use(
    contentSecurityPolicy({
      directives: {
        // Photos and clips need the Authorization header, so the console downloads them as blobs.
        imgSrc: ["'self'", 'blob:', 'data:', ...getTileSources(config)],
        connectSrc: ["'self'", 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        // It would break the console when it is opened over plain HTTP, before a proxy is set up.
        upgradeInsecureRequests: null,
      },
    }),
  );
  // The name of each asset contains a hash of its content.
  router.use(
    '/assets',
    express.static(`${CONSOLE_DIRECTORY}/assets`, {
      fallthrough: false,
      setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
    }),
  );
  router.get('/{*path}', (_request, response) =>
    response.sendFile('index.html', { root: CONSOLE_DIRECTORY }),
  );
  return router;
}
