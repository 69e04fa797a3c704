import type { ReactNode } from 'react';
import type { FaceResult } from '../../common/devApi';
import { OWN_QR_CODE } from '../device/environmentStore';
import { Panel, SelectRow } from './controls';
import type { DeviceConnection } from './PhoneFrame';
import type { DevStateHandle } from './useDevState';

const FACE_RESULT_LABELS: Record<FaceResult, string> = {
  passed: 'Passes',
  no_match: 'Another person',
  no_face: 'No face',
  several_faces: 'Several faces',
  too_dark: 'Too dark',
  pending: 'Never answers',
};

export function CameraPanel({
  device,
  state,
  devState,
  setFaceResult,
}: DeviceConnection & DevStateHandle): ReactNode {
  const stickerLabels: Record<string, string> = {
    [OWN_QR_CODE]: 'Own vehicle',
    ...Object.fromEntries(devState?.vehicles.map(({ qrCode, label }) => [qrCode, label]) ?? []),
    'not-a-salon-vehicle': 'Unknown code',
    '': 'None',
  };

  return (
    <Panel title="In front of the camera">
      <SelectRow
        label="QR sticker"
        value={state.qrCodeInView ?? ''}
        optionLabels={stickerLabels}
        onChange={(qrCode) => device.showQrCode(qrCode || null)}
      />
      <SelectRow
        label="Face check"
        value={devState?.faceResult ?? 'passed'}
        optionLabels={FACE_RESULT_LABELS}
        onChange={setFaceResult}
      />
    </Panel>
  );
}
