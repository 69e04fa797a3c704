import sharp from 'sharp';

const SAMPLE_SIZE_PX = 800;
const BACKGROUND_BLUR_SIGMA = 4;
/** A text pixel has at most this fraction of the local background's brightness. */
const MAX_TEXT_BRIGHTNESS_RATIO = 0.85;
/** Paper has at least this fraction of the brightest background. It excludes a patterned seat or table. */
const MIN_PAPER_BRIGHTNESS_RATIO = 0.6;
const ANGLE_STEP_DEGREES = 0.5;

interface Point {
  x: number;
  y: number;
}

async function findTextPixels(image: Buffer): Promise<Point[]> {
  const sample = sharp(image).resize(SAMPLE_SIZE_PX, SAMPLE_SIZE_PX, { fit: 'inside' }).greyscale().raw();
  const { data: pixels, info } = await sample.clone().toBuffer({ resolveWithObject: true });
  const background = await sample.blur(BACKGROUND_BLUR_SIGMA).toBuffer();
  const minPaperBrightness =
    MIN_PAPER_BRIGHTNESS_RATIO * background.reduce((max, value) => Math.max(max, value));

  const points: Point[] = [];
  background.forEach((brightness, index) => {
    if (
      brightness >= minPaperBrightness &&
      pixels.readUInt8(index) < MAX_TEXT_BRIGHTNESS_RATIO * brightness
    ) {
      points.push({ x: index % info.width, y: Math.floor(index / info.width) });
    }
  });
  return points;
}

/** Counts `points` along parallel lines. The counts change most abruptly when the lines follow the text. */
function scoreProjection(points: Point[], angleDegrees: number): number {
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  // A bin spans one pixel along the nearer image axis, so the pixel grid itself favours no angle.
  const binSize = Math.max(Math.abs(sine), Math.abs(cosine));
  const counts = new Int32Array(4 * SAMPLE_SIZE_PX);
  for (const { x, y } of points) {
    const index = Math.round((y * cosine - x * sine) / binSize) + 2 * SAMPLE_SIZE_PX;
    counts[index] = (counts[index] ?? 0) + 1;
  }
  return counts.reduce((score, count, index) => score + (count - (counts[index - 1] ?? 0)) ** 2, 0);
}

/** Returns the clockwise angle of the text to the nearest image axis, from -45 to 45 degrees. */
export async function estimateSkew(image: Buffer): Promise<number> {
  const points = await findTextPixels(image);
  let best = { angleDegrees: 0, score: 0 };
  for (let angleDegrees = -45; angleDegrees < 45; angleDegrees += ANGLE_STEP_DEGREES) {
    const score = scoreProjection(points, angleDegrees) + scoreProjection(points, angleDegrees + 90);
    if (score > best.score) best = { angleDegrees, score };
  }
  return best.angleDegrees;
}
