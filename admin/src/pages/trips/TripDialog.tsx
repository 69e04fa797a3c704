import { type AdminTrip, type CreateTripRequest, LATE_PICKUP_DELAY_MS } from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { v4 as createUuid } from 'uuid';
import { Field, SelectField, TextField } from '../../components/Fields';
import { FormDialog } from '../../components/FormDialog';
import { Notice } from '../../components/Notice';
import { useSalon } from '../../hooks/useAccount';
import { useClock } from '../../hooks/useClock';
import { createTrip, updateTrip } from '../../services/mutations';
import {
  createTripFormSchema,
  STOP_NAMES,
  type StopName,
  toTimestamp,
  toTripInput,
  type TripInput,
} from '../../utils/tripForm';
import { DriverOptions } from './DriverOptions';
import { OverlapWarning } from './OverlapWarning';
import { PassengerFields } from './PassengerFields';
import { StopFields } from './StopFields';
import { StopPicker } from './StopPicker';

interface TripDialogProps {
  title: string;
  initialInput: TripInput;
  editedTrip?: AdminTrip;
}

export function TripDialog({ title, initialInput, editedTrip }: TripDialogProps): ReactElement {
  const { timeZone } = useSalon();
  const { nowMs, formatRelativeTime } = useClock();
  const navigate = useNavigate();
  // A retry after a lost response sends the same id, so the trip is booked once.
  const [tripId] = useState(() => editedTrip?.id ?? createUuid());
  const [activeStopName, setActiveStopName] = useState<StopName>('pickup');
  const form = useForm({
    resolver: zodResolver(createTripFormSchema(timeZone)),
    defaultValues: initialInput,
  });
  const { control, setFocus } = form;
  const [date, time, driverId] = useWatch({ control, name: ['date', 'time', 'driverId'] });
  const scheduledAt = toTimestamp(date, time, timeZone);
  const isInPast = scheduledAt !== null && Date.parse(scheduledAt) < nowMs - LATE_PICKUP_DELAY_MS;

  // In a prefilled form, the time is what remains to be entered or changed.
  useEffect(() => {
    if (initialInput.passengerName !== '') setFocus('time');
  }, [initialInput.passengerName, setFocus]);

  async function bookTrip(request: CreateTripRequest): Promise<void> {
    await createTrip({ ...request, id: tripId });
    await navigate(`/trips/${tripId}`);
  }

  return (
    <FormDialog
      form={form}
      width="wide"
      title={title}
      description={
        scheduledAt ? `Pickup: ${formatRelativeTime(scheduledAt)}` : "Times are in the salon's time zone."
      }
      submitLabel={editedTrip ? 'Save changes' : 'Book trip'}
      successMessage={editedTrip ? 'Trip saved' : 'Trip booked'}
      onSubmit={editedTrip ? (details) => updateTrip(tripId, details) : bookTrip}
    >
      <div className="grid grid-cols-1 gap-x-6 gap-y-4 lg:grid-cols-[minmax(0,3fr)_minmax(0,2fr)]">
        <div className="space-y-3">
          <PassengerFields form={form} canRepeatBooking={!editedTrip} />
          <div className="grid grid-cols-2 gap-3 sm:grid-cols-[10rem_8rem_minmax(0,1fr)]">
            <TextField control={control} name="date" label="Date" type="date" />
            <TextField control={control} name="time" label="Time" type="time" />
            {editedTrip ? (
              <p className="col-span-full self-end text-caption text-muted sm:col-span-1 sm:pb-1">
                {editedTrip.driverName} drives. To change that, use Reassign.
              </p>
            ) : (
              <SelectField control={control} name="driverId" label="Driver" className="max-sm:col-span-full">
                <DriverOptions />
              </SelectField>
            )}
          </div>
          {isInPast && editedTrip?.status !== 'in_progress' && (
            <Notice tone="warning">This time has already passed.</Notice>
          )}
          {scheduledAt && <OverlapWarning tripId={tripId} driverId={driverId} scheduledAt={scheduledAt} />}
          {STOP_NAMES.map((stopName) => (
            <StopFields
              key={stopName}
              form={form}
              stopName={stopName}
              onFocus={() => setActiveStopName(stopName)}
            />
          ))}
        </div>
        <div className="flex flex-col gap-3">
          <StopPicker form={form} stopName={activeStopName} onStopNameChange={setActiveStopName} />
          <Field control={control} name="notes" label="Notes for the driver (optional)">
            {(binding) => <textarea rows={2} className="block input resize-none" {...binding} />}
          </Field>
        </div>
      </div>
    </FormDialog>
  );
}

export function EditTripDialog({ trip }: { trip: AdminTrip }): ReactElement {
  return (
    <TripDialog title="Edit trip" initialInput={toTripInput(trip, useSalon().timeZone)} editedTrip={trip} />
  );
}
