import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/DialogButton';
import { createEmptyTripInput } from '../../utils/tripForm';
import { TripDialog } from './TripDialog';

export function NewTripButton({ date }: { date: string }): ReactElement {
  return (
    <DialogButton
      variant="primary"
      size="large"
      icon={Plus}
      dialog={<TripDialog title="New trip" initialInput={createEmptyTripInput(date)} />}
    >
      New trip
    </DialogButton>
  );
}
