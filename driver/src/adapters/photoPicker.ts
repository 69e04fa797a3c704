import type { LocalFile } from './types';

/** Photos are upright JPEG files, already resized for upload. */
export interface PhotoPicker {
  /** Resolves to null when the driver cancels. */
  pickPhoto(): Promise<LocalFile | null>;
  /** Resolves to the photo that was picked while Android had destroyed the activity, if any. */
  recoverPickedPhoto(): Promise<LocalFile | null>;
}
