import { describe, expect, it } from 'vitest';
import { getForegroundFaces } from '../../src/workers/face/faceGeometry';

const IMAGE_SIZE_PX = 1000;

function createFace({ x, size }: { x: number; size: number }) {
  return {
    leftEye: { x: x - size / 2, y: 480 },
    rightEye: { x: x + size / 2, y: 480 },
    mouth: { x, y: 480 + size },
  };
}

describe('getForegroundFaces', () => {
  it('keeps two faces side by side', () => {
    const faces = [createFace({ x: 350, size: 120 }), createFace({ x: 680, size: 100 })];

    expect(getForegroundFaces(faces, IMAGE_SIZE_PX)).toEqual(faces);
  });

  it('drops a small face in the background, even at the centre', () => {
    const driver = createFace({ x: 350, size: 150 });
    const bystander = createFace({ x: 500, size: 40 });

    expect(getForegroundFaces([bystander, driver], IMAGE_SIZE_PX)).toEqual([driver]);
  });

  it('drops a face of equal size at the edge', () => {
    const driver = createFace({ x: 500, size: 120 });
    const bystander = createFace({ x: 850, size: 120 });

    expect(getForegroundFaces([driver, bystander], IMAGE_SIZE_PX)).toEqual([driver]);
  });

  it('keeps a single face at the edge', () => {
    const driver = createFace({ x: 850, size: 120 });

    expect(getForegroundFaces([driver], IMAGE_SIZE_PX)).toEqual([driver]);
  });
});
