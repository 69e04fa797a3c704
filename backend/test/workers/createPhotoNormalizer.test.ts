import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { createPhotoNormalizer } from '../../src/workers/photo/createPhotoNormalizer';
import { createJpeg } from '../support/mediaSamples';

const directory = await mkdtemp(path.join(tmpdir(), 'amberlane-photos-'));
const normalizer = createPhotoNormalizer();
afterAll(() => normalizer.close().then(() => rm(directory, { recursive: true })));

it('replaces a large photo with one of 2,400 px', async () => {
  const photoPath = path.join(directory, 'large');
  await writeFile(photoPath, await createJpeg({ width: 4800, height: 3600 }));

  await normalizer.normalizePhoto(photoPath);

  expect(await sharp(photoPath).metadata()).toMatchObject({ width: 2400, height: 1800 });
});

it('resolves to an error code for a file that is not a photo', async () => {
  const photoPath = path.join(directory, 'text');
  await writeFile(photoPath, 'not a photo');

  expect(await normalizer.normalizePhoto(photoPath)).toBe('invalid_image');
});
