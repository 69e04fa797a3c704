import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createFaceVerifier } from '../../src/workers/face/createFaceVerifier';
import { createMemoryFeatureStore } from '../support/memoryFeatureStore';
import { createSamplePhoto } from '../support/samplePhotos';

const photoDirectory = await mkdtemp(path.join(tmpdir(), 'amberlane-faces-'));
const driverPhoto = await createSamplePhoto('samePerson');
const strangerPhoto = await createSamplePhoto('otherPerson');
const enrolmentPath = await writePhoto(sharp(await createSamplePhoto('enrolment')));
const verifier = createFaceVerifier(createMemoryFeatureStore());

async function writePhoto(image: Sharp) {
  const photoPath = path.join(photoDirectory, `${randomUUID()}.jpg`);
  await image.toFile(photoPath);
  return photoPath;
}

async function verifyImage(selfie: Sharp) {
  return verifier.verifySelfie({
    selfiePath: await writePhoto(selfie),
    claimedDriverId: 'driver',
    enrolments: [{ driverId: 'driver', photoPaths: [enrolmentPath] }],
  });
}

function createBlankImage(background: string) {
  return sharp({ create: { width: 480, height: 640, channels: 3, background } });
}

afterAll(async () => {
  await verifier.close();
  await rm(photoDirectory, { recursive: true });
});

describe('verifySelfie with the real models', () => {
  it('passes another photo of the enrolled person', async () => {
    expect(await verifyImage(sharp(driverPhoto))).toMatchObject({ status: 'passed' });
  });

  it('fails another person with no_match', async () => {
    expect(await verifyImage(sharp(strangerPhoto))).toMatchObject({ status: 'failed', reason: 'no_match' });
  });

  it('passes a face tilted by 25 degrees', async () => {
    expect(await verifyImage(sharp(driverPhoto).rotate(25))).toMatchObject({ status: 'passed' });
  });

  it('passes a portrait photo with a small face in the background', async () => {
    const bystander = await sharp(strangerPhoto).resize(160).toBuffer();
    const selfie = sharp(driverPhoto)
      .extend({ top: 160, bottom: 160 })
      .composite([{ input: bystander, gravity: 'north' }]);

    expect(await verifyImage(selfie)).toMatchObject({ status: 'passed' });
  });

  it('fails two people side by side with several_faces', async () => {
    const selfie = sharp([driverPhoto, strangerPhoto], { join: { across: 2 } });

    expect(await verifyImage(selfie)).toEqual({ status: 'failed', reason: 'several_faces', distance: null });
  });

  it('fails an underexposed face against a bright background with too_dark', async () => {
    const darkFace = await sharp(driverPhoto).linear(0.12).toBuffer();
    const selfie = sharp(darkFace).extend({ top: 160, bottom: 160, background: 'white' });

    expect(await verifyImage(selfie)).toMatchObject({ status: 'failed', reason: 'too_dark' });
  });
});

describe('findPhotoProblem with the real models', () => {
  it('accepts a single-channel photo of one face', async () => {
    const photoPath = await writePhoto(sharp(driverPhoto).toColourspace('b-w'));

    expect(await verifier.findPhotoProblem(photoPath)).toBeNull();
  });

  it.each([
    ['gray', 'no_face'],
    ['black', 'too_dark'],
  ])('reports a blank %s photo as %s', async (background, expectedProblem) => {
    const photoPath = await writePhoto(createBlankImage(background));

    expect(await verifier.findPhotoProblem(photoPath)).toBe(expectedProblem);
  });

  it('rejects a file that is not an image', async () => {
    const photoPath = path.join(photoDirectory, 'text.jpg');
    await writeFile(photoPath, 'plain text');

    await expect(verifier.findPhotoProblem(photoPath)).rejects.toThrow('unsupported image format');
  });
});
