import { describe, expect, it } from 'vitest';
import { type BundleSummary, findBundleViolations } from '../../scripts/bundleRules';

const VALID_SUMMARY: BundleSummary = {
  platform: 'android',
  sourcePaths: ['/driver/index.ts', '/contracts/src/trips.ts', '/node_modules/library/dev/index.js'],
  bytecodeBytes: 5_000_000,
  assetBytes: 2_000_000,
};

describe('findBundleViolations', () => {
  it('accepts production modules at exactly the size limit', () => {
    expect(findBundleViolations(VALID_SUMMARY)).toEqual([]);
  });

  it.each([
    '/dev/preview/index.tsx',
    '/driver/test/support/fakes/createFakeCamera.ts',
    '/node_modules/react-native-web/dist/index.js',
  ])('rejects the module %s', (sourcePath) => {
    const summary = { ...VALID_SUMMARY, sourcePaths: [...VALID_SUMMARY.sourcePaths, sourcePath] };

    expect(findBundleViolations(summary)).toEqual([expect.stringContaining(sourcePath)]);
  });

  it('rejects a source map without the entry module', () => {
    const summary = { ...VALID_SUMMARY, sourcePaths: [] };

    expect(findBundleViolations(summary)).toEqual(['The source map does not list /driver/index.ts']);
  });

  it('rejects an Android export that is one byte over the limit', () => {
    const summary = { ...VALID_SUMMARY, assetBytes: 2_000_001 };

    expect(findBundleViolations(summary)).toEqual(['The export has 7000001 bytes; the limit is 7000000']);
  });
});
