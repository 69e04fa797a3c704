import type { PhotoPicker } from '../../../src/adapters/photoPicker';
import type { LocalFile } from '../../../src/adapters/types';
import { BLANK_JPEG } from './blankJpeg';
import type { FakeFileStore } from './createFakeFileStore';

export function createFakePhotoPicker(fileStore: FakeFileStore) {
  let pickResult: Uint8Array | Error | null = BLANK_JPEG;
  const recoverablePhotos: LocalFile[] = [];

  const adapter: PhotoPicker = {
    async pickPhoto() {
      if (pickResult instanceof Error) throw pickResult;
      return pickResult && fileStore.createTemporaryFile(pickResult, 'image/jpeg');
    },
    recoverPickedPhoto: async () => recoverablePhotos.pop() ?? null,
  };

  return {
    ...adapter,
    /** Sets the JPEG bytes that pickPhoto produces, the error that it rejects with, or null to cancel. */
    setPickResult(result: Uint8Array | Error | null) {
      pickResult = result;
    },
    addRecoverablePhoto(bytes = BLANK_JPEG) {
      recoverablePhotos.push(fileStore.createTemporaryFile(bytes, 'image/jpeg'));
    },
  };
}
