import { getLocalDate } from '@amberlane/contracts';
import type { PhotoCameraProps } from '@amberlane/driver/src/adapters/camera';
import { type ReactNode, useImperativeHandle, useMemo } from 'react';
import { drawPortrait } from '../../common/drawPortrait';
import { drawReceipt } from '../../common/drawReceipt';
import { previewConfig } from '../previewConfig';
import { createJpegFile, toSvgDataUrl } from './images';
import { Viewfinder } from './Viewfinder';

function drawScene(facing: PhotoCameraProps['facing']): string {
  if (facing === 'front') return drawPortrait();
  return drawReceipt({
    type: 'fuel',
    amount: '120.50',
    billDate: getLocalDate(Date.now(), previewConfig.timeZone),
  });
}

export function SimulatedPhotoCamera({ ref, facing, ...viewfinderProps }: PhotoCameraProps): ReactNode {
  const sceneUrl = useMemo(() => toSvgDataUrl(drawScene(facing)), [facing]);
  useImperativeHandle(ref, () => ({ takePhoto: () => createJpegFile(sceneUrl) }), [sceneUrl]);

  return (
    <Viewfinder {...viewfinderProps}>
      <img className="viewfinder-scene" src={sceneUrl} alt="" />
    </Viewfinder>
  );
}
