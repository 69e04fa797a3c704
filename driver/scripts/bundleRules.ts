const MAX_ANDROID_EXPORT_BYTES = 7_000_000;
const ENTRY_PATH = '/driver/index.ts';

export interface BundleSummary {
  platform: 'android' | 'ios';
  /** The source map's `sources`. Each starts with a slash and is relative to the repository root. */
  sourcePaths: string[];
  bytecodeBytes: number;
  assetBytes: number;
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function isDevelopmentModule(sourcePath: string): boolean {
  if (sourcePath.includes('/node_modules/')) return sourcePath.includes('/node_modules/react-native-web/');
  return /\/(dev|e2e|test)\//.test(sourcePath);
}

export function findBundleViolations({
  platform,
  sourcePaths,
  bytecodeBytes,
  assetBytes,
}: BundleSummary): string[] {
  const violations = sourcePaths
    .filter(isDevelopmentModule)
    .map((sourcePath) => `The bundle contains the development module ${sourcePath}`);
  // A source map in another path format would otherwise pass without having been checked.
  if (!sourcePaths.includes(ENTRY_PATH)) violations.push(`The source map does not list ${ENTRY_PATH}`);

  const totalBytes = bytecodeBytes + assetBytes;
  if (platform === 'android' && totalBytes > MAX_ANDROID_EXPORT_BYTES) {
    violations.push(`The export has ${totalBytes} bytes; the limit is ${MAX_ANDROID_EXPORT_BYTES}`);
  }
  return violations;
}
