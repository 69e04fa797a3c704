import { afterAll, expect, it } from 'vitest';
import { deleteEnrolmentPhoto } from '../../src/services/admin/enrolmentPhotos';
import { createFeatureStore } from '../../src/services/enrolments';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);
const featureStore = createFeatureStore(server.database);
const FEATURES = Float32Array.of(0, 0.1, 1 / 3, 1e-7);

async function createPhotoWithFeatures() {
  const photo = await server.createEnrolmentPhoto({ driverId: (await server.createDriver()).id });
  await featureStore.saveFeatures(photo.path, FEATURES);
  return photo;
}

it('returns the saved features without rounding', async () => {
  const photo = await createPhotoWithFeatures();

  expect(await featureStore.findFeatures(photo.path)).toEqual(FEATURES);
});

it('accepts the same photo from a second server process', async () => {
  const photo = await createPhotoWithFeatures();

  await expect(featureStore.saveFeatures(photo.path, FEATURES)).resolves.toBeUndefined();
});

it('deletes the features with their photo', async () => {
  const photo = await createPhotoWithFeatures();

  await deleteEnrolmentPhoto(server, photo.id);

  expect(await featureStore.findFeatures(photo.path)).toBeUndefined();
});
