// Exports the Android and iOS release bundles to dist/, then checks their modules and their size.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { type BundleSummary, findBundleViolations, formatMegabytes } from './bundleRules';

const PLATFORMS = ['android', 'ios'] as const;
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const { status } = spawnSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--output-dir',
      OUTPUT_DIRECTORY,
      '--source-maps',
    ],
    {
      cwd: PROJECT_DIRECTORY,
      // The export is only inspected, so it does not need a real server's address.
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        EXPO_PUBLIC_API_URL: 'https://amberlane.invalid',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  // Expo CLI has already printed the cause.
  if (status !== 0) process.exit(1);
}

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getExportedFileSize(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

function summarizeBundle(platform: Platform): BundleSummary {
  const { bundle, assets } = (readExportedJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  // Assets with identical content share one file.
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    platform,
    sourcePaths: (readExportedJson(`${bundle}.map`) as { sources: string[] }).sources,
    bytecodeBytes: getExportedFileSize(bundle),
    assetBytes: assetPaths.reduce((total, assetPath) => total + getExportedFileSize(assetPath), 0),
  };
}

exportBundles();

for (const summary of PLATFORMS.map(summarizeBundle)) {
  const { platform, sourcePaths, bytecodeBytes, assetBytes } = summary;
  console.log(
    `${platform}: ${formatMegabytes(bytecodeBytes + assetBytes)} (bytecode ${formatMegabytes(bytecodeBytes)}, ` +
      `assets ${formatMegabytes(assetBytes)}), ${sourcePaths.length} modules`,
  );
  for (const violation of findBundleViolations(summary)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
