import type { ClipboardEvent, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Field, TextField } from '../../components/Fields';
import { SuggestionInput } from '../../components/SuggestionInput';
import { useRecentBookings } from '../../hooks/useTrips';
import { formatCoordinates, isPositionText, parsePosition } from '../../utils/positions';
import {
  STOP_LABELS,
  type StopName,
  toStopInput,
  type TripForm,
  USER_EDIT_OPTIONS,
} from '../../utils/tripForm';
import { getStopArea } from '../../utils/tripText';
import { StopIcon } from './StopIcon';

interface StopFieldsProps {
  form: TripForm;
  stopName: StopName;
  onFocus(): void;
}

export function StopFields({
  form: { control, setValue },
  stopName,
  onFocus,
}: StopFieldsProps): ReactElement {
  const address = useWatch({ control, name: `${stopName}.address` });
  const suggestions = useRecentBookings(address).stops.map((stop) => ({
    title: getStopArea(stop),
    detail: stop.address,
    onSelect: () => setValue(stopName, toStopInput(stop), USER_EDIT_OPTIONS),
  }));

  /** A link or coordinates go to the position field, whichever of the stop's fields they are pasted into. */
  function pastePosition(event: ClipboardEvent): void {
    const text = event.clipboardData.getData('text');
    if (!isPositionText(text)) return;
    event.preventDefault();

    const position = parsePosition(text);
    const isValid = 'coordinates' in position;
    setValue(
      `${stopName}.position`,
      isValid ? formatCoordinates(position.coordinates) : text,
      USER_EDIT_OPTIONS,
    );
    if (isValid && position.placeName && address === '')
      setValue(`${stopName}.address`, position.placeName, USER_EDIT_OPTIONS);
  }

  return (
    <div
      role="group"
      aria-label={STOP_LABELS[stopName]}
      onFocus={onFocus}
      onPaste={pastePosition}
      className="flex gap-3 rounded-control bg-background p-3.5"
    >
      <StopIcon stopName={stopName} className="mt-7 max-sm:hidden" />
      <div className="grid flex-1 grid-cols-1 gap-x-3 gap-y-2.5 sm:grid-cols-[minmax(0,1fr)_10rem]">
        <Field
          control={control}
          name={`${stopName}.address`}
          label={`${STOP_LABELS[stopName]} address`}
          className="col-span-full"
        >
          {(binding) => (
            <SuggestionInput
              {...binding}
              placeholder="Type it, or choose a recent one"
              listLabel="Recent addresses"
              suggestions={suggestions}
            />
          )}
        </Field>
        <TextField
          control={control}
          name={`${stopName}.position`}
          label="Position"
          placeholder="Paste a maps link or coordinates"
        />
        <TextField control={control} name={`${stopName}.area`} label="Area (optional)" />
      </div>
    </div>
  );
}
