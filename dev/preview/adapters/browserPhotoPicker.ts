import type { PhotoPicker } from '@amberlane/driver/src/adapters/photoPicker';
import { createJpegFile } from './images';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseImageFile();
    return file ? createJpegFile(URL.createObjectURL(file)) : null;
  },
  recoverPickedPhoto: async () => null,
};
