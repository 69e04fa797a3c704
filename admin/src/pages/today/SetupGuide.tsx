import { clsx } from 'clsx';
import { CarFront, Check, Plus, Route, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { Chip, TONE_CLASSES } from '../../components/Chip';
import { DialogButton } from '../../components/DialogButton';
import { useSalon } from '../../hooks/useAccount';
import { useVehicles } from '../../hooks/useVehicles';
import { DriverDialog } from '../drivers/DriverDialog';
import { VehicleDialog } from '../vehicles/VehicleDialog';

const STEPS = [
  {
    icon: CarFront,
    title: 'Add a vehicle',
    text: 'Print its QR sticker. The driver scans it to start duty.',
    action: { label: 'Add vehicle', dialog: <VehicleDialog /> },
  },
  {
    icon: Users,
    title: 'Add a driver',
    text: 'Give them a password, a vehicle and a photo for the face check.',
    action: { label: 'Add driver', dialog: <DriverDialog /> },
  },
  {
    icon: Route,
    title: 'Book a trip',
    text: "It reaches the driver's phone at once, and you follow it here on the map.",
  },
];

export function SetupGuide(): ReactElement {
  const { name } = useSalon();
  const currentIndex = useVehicles().data?.length ? 1 : 0;

  return (
    <section className="rounded-hero border border-border bg-linear-160 from-raised to-background p-6 text-text scheme-dark lg:p-10">
      <h2 className="text-title">Welcome to Amberlane</h2>
      <p className="mt-1 text-base text-muted">Three steps put {name} on the road.</p>
      <ol className="mt-8 grid gap-4 md:grid-cols-3">
        {STEPS.map(({ icon: Icon, title, text, action }, index) => (
          <li key={title} className="flex flex-col items-start card p-5">
            <span
              className={clsx(
                'grid size-12 place-items-center rounded-tile',
                TONE_CLASSES[index === currentIndex ? 'primary' : 'neutral'],
              )}
            >
              {index < currentIndex ? <Check /> : <Icon />}
            </span>
            <p className="mt-5 overline-label">Step {index + 1}</p>
            <h3 className="text-lg font-extrabold">{title}</h3>
            <p className="mt-1 mb-5 flex-1 text-muted">{text}</p>
            {index < currentIndex && <Chip tone="success">Done</Chip>}
            {index >= currentIndex && action && (
              <DialogButton
                variant={index === currentIndex ? 'primary' : 'outline'}
                icon={Plus}
                dialog={action.dialog}
              >
                {action.label}
              </DialogButton>
            )}
          </li>
        ))}
      </ol>
    </section>
  );
}
