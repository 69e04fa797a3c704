import * as tf from '@tensorflow/tfjs-core';
import type { FaceResult } from '@vladmandic/human';
import sharp from 'sharp';
import { normalizeVector } from './embeddings';
import {
  CROP_SIZE_PX,
  type FaceLandmarks,
  getCropTransform,
  getForegroundFaces,
  interpolatePoints,
  type Point,
} from './faceGeometry';
import type { PhotoProblem } from './faceVerifier';
import { loadFaceModels } from './loadFaceModels';

export type PhotoAnalysis = { features: Float32Array } | { problem: PhotoProblem };

const PHOTO_SIZE_PX = 640;
/** Without a margin, the detector misses a face that fills the photo. */
const MARGIN_PX = 80;
const IMAGE_SIZE_PX = PHOTO_SIZE_PX + 2 * MARGIN_PX;
/** An image is too dark when less than MIN_BRIGHT_FRACTION of its RGB values (0 to 255) exceed DARK_LEVEL. */
const DARK_LEVEL = 30;
const MIN_BRIGHT_FRACTION = 0.1;
const IMAGENET_MEAN_BGR = [103.939, 116.779, 123.68];
const FEATURE_OUTPUT_NAME = 'global_pooling/Mean';
/** Indices of the two corners of each feature in the MediaPipe face mesh. */
const MESH_CORNERS = { leftEye: [33, 133], rightEye: [362, 263], mouth: [61, 291] } as const;

const { detector, featureExtractor } = await loadFaceModels();

/** Pads the photo to a square, because the detector would stretch it to one. */
async function readImage(photoPath: string): Promise<tf.Tensor4D> {
  const pixels = await sharp(photoPath, { autoOrient: true })
    .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX, { fit: 'contain' })
    .extend(MARGIN_PX)
    .removeAlpha()
    .raw()
    .toBuffer();
  return tf.tensor4d(new Float32Array(pixels), [1, IMAGE_SIZE_PX, IMAGE_SIZE_PX, 3]);
}

function getLandmarks({ mesh }: FaceResult): FaceLandmarks {
  function getMeshPoint(index: number): Point {
    const point = mesh[index];
    if (!point) throw new Error(`Face mesh has no point at index ${index}`);
    return { x: point[0], y: point[1] };
  }
  function getCenter([firstIndex, secondIndex]: readonly [number, number]): Point {
    return interpolatePoints(getMeshPoint(firstIndex), getMeshPoint(secondIndex));
  }
  return {
    leftEye: getCenter(MESH_CORNERS.leftEye),
    rightEye: getCenter(MESH_CORNERS.rightEye),
    mouth: getCenter(MESH_CORNERS.mouth),
  };
}

async function detectFaces(image: tf.Tensor4D): Promise<FaceLandmarks[]> {
  const { face: faces, error } = await detector.detect(image);
  if (error) throw new Error(`Face detection failed: ${error}`);
  return faces.map(getLandmarks);
}

function isTooDark(image: tf.Tensor4D): boolean {
  return (
    tf.mean<tf.Scalar>(tf.cast(tf.greater(image, DARK_LEVEL), 'float32')).arraySync() < MIN_BRIGHT_FRACTION
  );
}

function extractFeatures(crop: tf.Tensor4D): Float32Array {
  const input = tf.sub(tf.reverse(crop, -1), IMAGENET_MEAN_BGR);
  const output = featureExtractor.execute(input, FEATURE_OUTPUT_NAME) as tf.Tensor;
  // The square root keeps a few large activations from dominating the distance.
  return normalizeVector(tf.sqrt(output).dataSync<'float32'>());
}

function analyzeFaces(image: tf.Tensor4D, faces: FaceLandmarks[]): PhotoAnalysis {
  const [face, secondFace] = getForegroundFaces(faces, IMAGE_SIZE_PX);
  if (!face) return { problem: isTooDark(image) ? 'too_dark' : 'no_face' };
  if (secondFace) return { problem: 'several_faces' };

  const crop = tf.image.transform(image, [getCropTransform(face)], 'bilinear', 'constant', 0, [
    CROP_SIZE_PX,
    CROP_SIZE_PX,
  ]);
  return isTooDark(crop) ? { problem: 'too_dark' } : { features: extractFeatures(crop) };
}

/** Rejects when `photoPath` cannot be read or decoded. */
export async function analyzePhoto(photoPath: string): Promise<PhotoAnalysis> {
  const image = await readImage(photoPath);
  try {
    const faces = await detectFaces(image);
    return tf.tidy(() => analyzeFaces(image, faces));
  } finally {
    image.dispose();
  }
}
