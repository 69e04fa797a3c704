import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';

const HUMAN_ENTRY_PATH = createRequire(import.meta.url).resolve('@vladmandic/human');
/** A screenshot with a grid of face thumbnails, shipped in the @vladmandic/human package. */
const SAMPLE_IMAGE_PATH = path.join(HUMAN_ENTRY_PATH, '../../assets/screenshot-facematch.jpg');

const THUMBNAIL_SIZE_PX = 104;
const THUMBNAIL_OFFSETS = {
  enrolment: { left: 1, top: 284 },
  /** Another photo of the person in `enrolment`. */
  samePerson: { left: 111, top: 284 },
  otherPerson: { left: 753, top: 734 },
};

const SAMPLE_PHOTO_SIZE_PX = 480;

export type SamplePhotoName = keyof typeof THUMBNAIL_OFFSETS;

/** Returns a square JPEG of one face. */
export function createSamplePhoto(name: SamplePhotoName): Promise<Buffer> {
  return sharp(SAMPLE_IMAGE_PATH)
    .extract({ ...THUMBNAIL_OFFSETS[name], width: THUMBNAIL_SIZE_PX, height: THUMBNAIL_SIZE_PX })
    .resize(SAMPLE_PHOTO_SIZE_PX)
    .jpeg()
    .toBuffer();
}
