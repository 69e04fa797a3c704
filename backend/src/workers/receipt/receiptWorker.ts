import { availableParallelism } from 'node:os';
import Ocr, { type Line } from '@gutenye/ocr-node';
import sharp from 'sharp';
import { estimateSkew } from './estimateSkew';
import { isUprightText } from './isUprightText';

const MAX_IMAGE_SIZE_PX = 1600;
/** A phone that points straight down often records the wrong EXIF orientation. */
const ORIENTATIONS_DEGREES = [0, 90, 270, 180];

const ocr = await Ocr.create({
  onnxOptions: {
    // The other cores are left to the server and the face worker.
    intraOpNumThreads: availableParallelism() >= 4 ? 2 : 1,
    // By default a waiting inference thread spins, which takes CPU time from other requests.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    // Memory patterns are planned per input shape, and each text line has another shape.
    enableMemPattern: false,
  },
});

/** Returns the text lines of the photo from top to bottom, or none when no orientation is legible. */
export async function recognizeLines(photoPath: string): Promise<string[]> {
  const image = await sharp(photoPath)
    .autoOrient()
    .resize(MAX_IMAGE_SIZE_PX, MAX_IMAGE_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .png({ compressionLevel: 0 })
    .toBuffer();
  const skewDegrees = await estimateSkew(image);

  for (const orientationDegrees of ORIENTATIONS_DEGREES) {
    // The library groups text into lines by y coordinate, so skew separates a label from its amount.
    const rotatedImage = await sharp(image)
      .rotate(orientationDegrees - skewDegrees, { background: 'white' })
      .png({ compressionLevel: 0 })
      .toBuffer();
    const lines: Line[] = await ocr.detect(rotatedImage);
    // NFKC replaces the model's full-width punctuation with ASCII.
    if (isUprightText(lines)) return lines.map((line) => line.text.normalize('NFKC'));
  }
  return [];
}
