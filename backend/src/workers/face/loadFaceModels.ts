import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { type GraphModel, loadGraphModel } from '@tensorflow/tfjs-converter';
import { io } from '@tensorflow/tfjs-core';
import type { Config, Human } from '@vladmandic/human';

export interface FaceModels {
  /** Finds faces and their landmarks. */
  detector: Human;
  /** Maps an aligned face crop to a feature vector. */
  featureExtractor: GraphModel;
}

const require = createRequire(import.meta.url);
const HUMAN_BUILD_DIRECTORY = path.dirname(require.resolve('@vladmandic/human'));
const MODEL_DIRECTORY = path.join(HUMAN_BUILD_DIRECTORY, '../models');
const WASM_DIRECTORY = path.dirname(require.resolve('@tensorflow/tfjs-backend-wasm'));

const DISABLED = { enabled: false };
const DETECTOR_CONFIG: Partial<Config> = {
  backend: 'wasm',
  // The default wasmPath is a CDN.
  wasmPath: `${WASM_DIRECTORY}/`,
  // Any other value reuses the previous result for a similar image, as if the photos were video frames.
  cacheSensitivity: 0,
  face: {
    detector: { maxDetected: 5, minConfidence: 0.4 },
    description: DISABLED,
    emotion: DISABLED,
    iris: DISABLED,
  },
  body: DISABLED,
  filter: DISABLED,
  gesture: DISABLED,
  hand: DISABLED,
};

async function readWeights(
  manifest: io.WeightsManifestConfig,
): Promise<[io.WeightsManifestEntry[], ArrayBuffer]> {
  const fileNames = manifest.flatMap((group) => group.paths);
  const shards = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(MODEL_DIRECTORY, fileName))),
  );
  return [io.getWeightSpecs(manifest), new Uint8Array(Buffer.concat(shards)).buffer];
}

async function readModel(fileName: string): Promise<io.ModelArtifacts> {
  const modelJson = JSON.parse(await readFile(path.join(MODEL_DIRECTORY, fileName), 'utf8')) as io.ModelJSON;
  return io.getModelArtifactsForJSON(modelJson, readWeights);
}

/** Loads the models that ship in the @vladmandic/human package. Call it once per process. */
export async function loadFaceModels(): Promise<FaceModels> {
  // tfjs-core loads models with fetch, which cannot read files.
  io.registerLoadRouter((url) => ({ load: () => readModel(path.basename(String(url))) }));

  // The package's `exports` map has no valid entry for its WebAssembly build.
  const wasmBuild = require(path.join(HUMAN_BUILD_DIRECTORY, 'human.node-wasm.js')) as {
    Human: typeof Human;
  };
  const detector = new wasmBuild.Human(DETECTOR_CONFIG);
  await detector.load();
  return { detector, featureExtractor: await loadGraphModel('faceres.json') };
}
