import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../photoPicker';
import type { LocalFile } from '../types';
import { EXPENSE_PHOTO_LONG_SIDE_PX, resizePhoto } from './resizePhoto';

async function resizePickedPhoto(result: ImagePickerResult): Promise<LocalFile | null> {
  const asset = result.assets?.[0];
  return asset ? resizePhoto(asset.uri, EXPENSE_PHOTO_LONG_SIDE_PX) : null;
}

export const photoPicker: PhotoPicker = {
  // The system picker runs in its own process and needs no permission.
  pickPhoto: () => launchImageLibraryAsync({ mediaTypes: 'images' }).then(resizePickedPhoto),
  async recoverPickedPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? resizePickedPhoto(result) : null;
  },
};
