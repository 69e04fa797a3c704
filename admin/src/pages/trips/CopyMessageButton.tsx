import { getFirstName } from '@amberlane/contracts';
import type { AdminTrip } from '@amberlane/contracts/admin';
import { Copy } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { toast } from 'sonner';
import { Button } from '../../components/Button';
import { useSalon } from '../../hooks/useAccount';
import { formatPassengerMessage } from '../../utils/tripText';

export function CopyMessageButton({
  trip,
  ...props
}: ComponentProps<typeof Button> & { trip: AdminTrip }): ReactElement {
  const salon = useSalon();

  async function copyMessage(): Promise<void> {
    try {
      await navigator.clipboard.writeText(formatPassengerMessage(trip, salon));
      toast.success(`Message for ${getFirstName(trip.passengerName)} copied`);
    } catch {
      toast.error('The browser did not allow copying', {
        description: "Select the message on the trip's page and copy it.",
      });
    }
  }

  return (
    <Button icon={Copy} title="Copy the message with the codes" onClick={copyMessage} {...props}>
      <span className="max-xl:in-[td]:sr-only">Copy message</span>
    </Button>
  );
}
