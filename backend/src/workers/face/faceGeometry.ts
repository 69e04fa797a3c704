export interface Point {
  x: number;
  y: number;
}

/** Pixel coordinates. Left and right are as seen in the image. */
export interface FaceLandmarks {
  leftEye: Point;
  rightEye: Point;
  mouth: Point;
}

export const CROP_SIZE_PX = 224;

/** The crop's height, as a multiple of the eye-to-mouth distance. */
const CROP_HEIGHT_RATIO = 3.2;
const CROP_ASPECT_RATIO = 0.85;
/** The centre of a face, as a fraction of the line from the eyes to the mouth. */
const FACE_CENTER_FRACTION = 0.2;
/** A face below this fraction of the highest prominence in the photo belongs to a bystander. */
const MIN_PROMINENCE_RATIO = 0.6;

export function interpolatePoints(from: Point, to: Point, fraction = 0.5): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function getFaceCenter({ leftEye, rightEye, mouth }: FaceLandmarks): Point {
  return interpolatePoints(interpolatePoints(leftEye, rightEye), mouth, FACE_CENTER_FRACTION);
}

/** Returns the eye-to-mouth distance. Unlike the distance between the eyes, it does not vary with yaw. */
function getFaceSize({ leftEye, rightEye, mouth }: FaceLandmarks): number {
  const eyeCenter = interpolatePoints(leftEye, rightEye);
  return Math.hypot(mouth.x - eyeCenter.x, mouth.y - eyeCenter.y);
}

/**
 * Drops bystanders from the faces of a square image. A face's prominence is its size, weighted from 1 at the
 * centre of the image to 0 at its edge.
 */
export function getForegroundFaces(faces: FaceLandmarks[], imageSizePx: number): FaceLandmarks[] {
  const halfSizePx = imageSizePx / 2;
  function getProminence(face: FaceLandmarks): number {
    const { x, y } = getFaceCenter(face);
    const relativeOffset = Math.hypot(x - halfSizePx, y - halfSizePx) / halfSizePx;
    return getFaceSize(face) * Math.max(0, 1 - relativeOffset);
  }
  const minProminence = Math.max(...faces.map(getProminence)) * MIN_PROMINENCE_RATIO;
  return faces.filter((face) => getProminence(face) >= minProminence);
}

/** Returns the projective transform, in TensorFlow's layout, from a pixel of the upright crop to the photo. */
export function getCropTransform(face: FaceLandmarks): number[] {
  const { leftEye, rightEye } = face;
  const center = getFaceCenter(face);
  const roll = Math.atan2(rightEye.y - leftEye.y, rightEye.x - leftEye.x);
  const scaleY = (getFaceSize(face) * CROP_HEIGHT_RATIO) / CROP_SIZE_PX;
  const scaleX = scaleY * CROP_ASPECT_RATIO;

  const xAxis = { x: Math.cos(roll) * scaleX, y: Math.sin(roll) * scaleX };
  const yAxis = { x: -Math.sin(roll) * scaleY, y: Math.cos(roll) * scaleY };
  const origin = {
    x: center.x - ((xAxis.x + yAxis.x) * CROP_SIZE_PX) / 2,
    y: center.y - ((xAxis.y + yAxis.y) * CROP_SIZE_PX) / 2,
  };
  return [xAxis.x, yAxis.x, origin.x, xAxis.y, yAxis.y, origin.y, 0, 0];
}
