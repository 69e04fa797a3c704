import { build } from 'esbuild';

await build({
  // The workers are loaded by a path relative to server.js, so all files share one directory.
  entryPoints: {
    server: 'src/server.ts',
    faceWorker: 'src/workers/face/faceWorker.ts',
    photoWorker: 'src/workers/photo/photoWorker.ts',
    receiptWorker: 'src/workers/receipt/receiptWorker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  packages: 'external',
  // contracts is TypeScript source, which Node cannot import, so it is the one package that gets inlined.
  alias: { '@amberlane/contracts': '../contracts/src' },
  logLevel: 'info',
});
