import type { ReactNode } from 'react';
import type { DevState } from '../../common/devApi';
import { Panel, RowText } from './controls';

const MAX_ROW_COUNT = 4;

interface PassengerPanelProps {
  devState: DevState | null;
  driverId: string | null;
}

export function PassengerPanel({ devState, driverId }: PassengerPanelProps): ReactNode {
  const handoverCodes = devState?.handoverCodes.filter((handover) => handover.driverId === driverId) ?? [];

  return (
    <Panel title="The passenger says">
      {handoverCodes.slice(0, MAX_ROW_COUNT).map(({ tripId, passengerName, pickupLabel, action, code }) => (
        <div key={tripId} className="row">
          <RowText title={passengerName} detail={`${pickupLabel} · ${action} code`} />
          <span className="handover-code">{code}</span>
        </div>
      ))}
      {handoverCodes.length === 0 && (
        <p>
          {driverId
            ? 'This driver has no open trips.'
            : 'Sign in to see the codes that start and finish each trip.'}
        </p>
      )}
    </Panel>
  );
}
