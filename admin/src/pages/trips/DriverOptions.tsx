import { DUTY_STATE_LABELS } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { useOverview } from '../../hooks/useOverview';

/** The active drivers, as the options of a select. */
export function DriverOptions({ excludedDriverId }: { excludedDriverId?: string }): ReactElement {
  const drivers = useOverview().data?.drivers.filter(({ id }) => id !== excludedDriverId);

  return (
    <>
      <option value="">{drivers?.length === 0 ? 'Add a driver under Drivers first' : 'Choose…'}</option>
      {drivers?.map(({ id, fullName, dutyState }) => (
        <option key={id} value={id}>
          {fullName} · {DUTY_STATE_LABELS[dutyState]}
        </option>
      ))}
    </>
  );
}
