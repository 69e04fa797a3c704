import { profileSchema } from '@amberlane/contracts';
import type { QrScannerProps } from '@amberlane/driver/src/adapters/camera';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { drawQrSticker } from '../../common/drawQrSticker';
import { fetchUnrestricted } from '../device/airplaneMode';
import { environmentStore, OWN_QR_CODE } from '../device/environmentStore';
import { previewConfig } from '../previewConfig';
import { browserTokenStore } from './browserStorage';
import { toSvgDataUrl } from './images';
import { Viewfinder } from './Viewfinder';

const OWN_STICKER_DELAY_MS = 1000;
const SCAN_INTERVAL_MS = 700;

type ScanProps = Pick<QrScannerProps, 'onScan'>;

async function fetchOwnQrCode(): Promise<string | undefined> {
  const response = await fetchUnrestricted(`${previewConfig.apiUrl}/profile`, {
    headers: { Authorization: `Bearer ${await browserTokenStore.readToken()}` },
  });
  return profileSchema.parse(await response.json()).vehicles[0]?.qrCode;
}

function Sticker({ qrCode, onScan }: ScanProps & { qrCode: string }): ReactNode {
  const reportScan = useEffectEvent(() => {
    if (environmentStore.getState().isQrCodeReadable) onScan(qrCode);
  });

  useEffect(() => {
    const timer = setInterval(() => reportScan(), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <img className="viewfinder-sticker" src={toSvgDataUrl(drawQrSticker(qrCode))} alt="" />;
}

function OwnSticker({ onScan }: ScanProps): ReactNode {
  const [qrCode, setQrCode] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => fetchOwnQrCode().then(setQrCode, console.warn), OWN_STICKER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return qrCode && <Sticker qrCode={qrCode} onScan={onScan} />;
}

export function SimulatedQrScanner({ onScan, ...viewfinderProps }: QrScannerProps): ReactNode {
  const qrCode = useStore(environmentStore, (environment) => environment.qrCodeInView);

  return (
    <Viewfinder {...viewfinderProps}>
      {qrCode === OWN_QR_CODE ? (
        <OwnSticker onScan={onScan} />
      ) : (
        qrCode && <Sticker key={qrCode} qrCode={qrCode} onScan={onScan} />
      )}
    </Viewfinder>
  );
}
