import type { FeatureStore } from '../../src/workers/face/faceVerifier';

export function createMemoryFeatureStore(): FeatureStore {
  const featuresByPath = new Map<string, Float32Array>();
  return {
    findFeatures: async (photoPath) => featuresByPath.get(photoPath),
    saveFeatures: async (photoPath, features) => void featuresByPath.set(photoPath, features),
  };
}
