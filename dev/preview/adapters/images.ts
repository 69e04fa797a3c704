import type { LocalFile } from '@amberlane/driver/src/adapters/types';
import { createTemporaryFile } from './browserFileStore';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

export function toSvgDataUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Decodes the image at `imageUrl` and encodes it as a JPEG file of upload size. */
export async function createJpegFile(imageUrl: string): Promise<LocalFile> {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();

  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return createTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}
