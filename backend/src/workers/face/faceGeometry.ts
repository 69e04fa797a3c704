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
/** The crop's centre, as a fraction of the line from the eyes to the mouth. */
const CROP_CENTER_FRACTION = 0.2;
/** A face below this fraction of the largest face's size belongs to someone in the background. */
const MIN_FOREGROUND_SIZE_RATIO = 0.8;

export function interpolatePoints(from: Point, to: Point, fraction = 0.5): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the eye-to-mouth distance. Unlike the distance between the eyes, it does not vary with yaw. */
function getFaceSize({ leftEye, rightEye, mouth }: FaceLandmarks): number {
  const eyeCenter = interpolatePoints(leftEye, rightEye);
  return Math.hypot(mouth.x - eyeCenter.x, mouth.y - eyeCenter.y);
}

export function getForegroundFaces(faces: FaceLandmarks[]): FaceLandmarks[] {
  const largestSize = Math.max(...faces.map(getFaceSize));
  return faces.filter((face) => getFaceSize(face) >= largestSize * MIN_FOREGROUND_SIZE_RATIO);
}

/** Returns the projective transform, in TensorFlow's layout, from a pixel of the upright crop to the photo. */
export function getCropTransform(face: FaceLandmarks): number[] {
  const { leftEye, rightEye, mouth } = face;
  const center = interpolatePoints(interpolatePoints(leftEye, rightEye), mouth, CROP_CENTER_FRACTION);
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
