import { PASSENGER_TYPE_LABELS, PASSENGER_TYPES } from '@amberlane/contracts';
import type { AdminTrip } from '@amberlane/contracts/admin';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Field, SelectField, TextField } from '../../components/Fields';
import { SuggestionInput } from '../../components/SuggestionInput';
import { useRecentBookings } from '../../hooks/useTrips';
import { createRepeatTripInput, type TripForm } from '../../utils/tripForm';
import { formatRoute } from '../../utils/tripText';

export function PassengerFields({
  form,
  canRepeatBooking,
}: {
  form: TripForm;
  canRepeatBooking: boolean;
}): ReactElement {
  const { control } = form;
  const { trips } = useRecentBookings(useWatch({ control, name: 'passengerName' }));

  function repeatBooking(trip: AdminTrip): void {
    const { date, time, driverId, notes } = form.getValues();
    form.reset(
      {
        ...createRepeatTripInput(trip, date),
        time,
        driverId: driverId || trip.driverId,
        notes: notes || trip.notes,
      },
      { keepDefaultValues: true, keepFieldsRef: true },
    );
    form.setFocus('time');
  }

  const suggestions = trips.map((trip) => ({
    title: trip.passengerName,
    detail: formatRoute(trip),
    onSelect: () => repeatBooking(trip),
  }));

  return (
    <div className="grid grid-cols-2 gap-3 sm:grid-cols-[18.75rem_minmax(0,1fr)_4.5rem]">
      <Field control={control} name="passengerName" label="Passenger" className="max-sm:col-span-full">
        {(binding) => (
          <SuggestionInput
            {...binding}
            placeholder="Name, or choose an earlier booking"
            listLabel="Book again"
            suggestions={canRepeatBooking ? suggestions : []}
          />
        )}
      </Field>
      <SelectField control={control} name="passengerType" label="Type">
        {PASSENGER_TYPES.map((type) => (
          <option key={type} value={type}>
            {PASSENGER_TYPE_LABELS[type]}
          </option>
        ))}
      </SelectField>
      <TextField control={control} name="passengerCount" label="People" type="number" min={1} />
    </div>
  );
}
