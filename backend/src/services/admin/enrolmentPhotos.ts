import type { EnrolmentPhoto } from '@amberlane/contracts/admin';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { enrolmentPhotos } from '../../models';
import type { PhotoProblem } from '../../workers/face/faceVerifier';
import { prepareEnrolments } from '../enrolments';
import { storeMedia } from '../media';
import { getMediaPath, toMediaUrl } from '../mediaStorage';
import { ServiceError } from '../serviceError';
import { getDriver } from './drivers';

const PROBLEM_MESSAGES: Record<PhotoProblem, string> = {
  no_face: 'No face was found. Use a clear photo taken from the front.',
  several_faces: 'This photo shows more than one face. Use one of the driver alone.',
  too_dark: 'This photo is too dark. Use one taken in better light.',
};

export async function addEnrolmentPhoto(
  dependencies: Dependencies,
  driverId: string,
  uploadPath: string,
): Promise<EnrolmentPhoto> {
  const { config, database, faceVerifier } = dependencies;
  const driver = await getDriver(dependencies, driverId);
  const media = await storeMedia(dependencies, driver.id, 'enrolment_photo', uploadPath);
  const problem = await faceVerifier.findPhotoProblem(getMediaPath(config.mediaDirectory, media.id));
  if (problem) throw new ServiceError('invalid_image', { field: 'file', message: PROBLEM_MESSAGES[problem] });

  await database.insert(enrolmentPhotos).values({ driverId, mediaFileId: media.id });
  void prepareEnrolments(dependencies);
  return { id: media.id, url: toMediaUrl(media.id) };
}

/** The daily cleanup job then deletes the unreferenced file. */
export async function deleteEnrolmentPhoto({ database }: Dependencies, photoId: string): Promise<void> {
  await database.delete(enrolmentPhotos).where(eq(enrolmentPhotos.mediaFileId, photoId));
}
