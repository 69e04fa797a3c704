import type { AdminVehicle } from '@amberlane/contracts/admin';
import { Printer } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Logo } from '../../components/Brand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';

/** The margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

function Sticker({ vehicle }: { vehicle: AdminVehicle }): ReactElement {
  return (
    <div className="mx-auto flex w-[64mm] flex-col items-center rounded-card border-4 border-primary bg-surface p-4 text-center text-text scheme-light">
      <p className="flex items-center gap-2 font-extrabold">
        <Logo className="size-6" /> Scan to start duty
      </p>
      <QRCodeSVG
        value={vehicle.qrCode}
        level="Q"
        marginSize={QUIET_ZONE_SIZE}
        title={`QR code of ${vehicle.plate}`}
        className="size-[50mm]"
      />
      <p className="text-2xl font-extrabold tracking-tight wrap-anywhere">{vehicle.plate}</p>
    </div>
  );
}

export function StickerCard({ vehicle }: { vehicle: AdminVehicle }): ReactElement {
  return (
    <Card
      title="QR sticker"
      actions={
        <Button size="small" variant="primary" icon={Printer} onClick={() => window.print()}>
          Print sticker
        </Button>
      }
    >
      <Sticker vehicle={vehicle} />
      {createPortal(
        <div data-print-sheet className="hidden pt-8 print:block">
          <Sticker vehicle={vehicle} />
        </div>,
        document.body,
      )}
    </Card>
  );
}
