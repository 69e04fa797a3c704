import MEAN_FEATURES from './meanFeatures.json';

/** A vector of unit length. Embeddings of different people are about 1.41 apart. */
export type Embedding = Float32Array;

export function normalizeVector(vector: Float32Array): Float32Array {
  const norm = Math.hypot(...vector);
  return vector.map((value) => value / norm);
}

export function sumVectors(vectors: Float32Array[]): Float32Array {
  return vectors.reduce((sum, vector) => sum.map((value, index) => value + (vector[index] ?? 0)));
}

/** Subtracts the component that all faces share. bench/facesMean.ts generates meanFeatures.json. */
export function createEmbedding(features: Float32Array): Embedding {
  return normalizeVector(features.map((value, index) => value - (MEAN_FEATURES[index] ?? 0)));
}

export function averageEmbeddings(embeddings: Embedding[]): Embedding {
  return normalizeVector(sumVectors(embeddings));
}

export function getEuclideanDistance(first: Embedding, second: Embedding): number {
  return Math.sqrt(first.reduce((sum, value, index) => sum + (value - (second[index] ?? 0)) ** 2, 0));
}
