import {
  formatCount,
  getLocalDate,
  isTripLocked,
  isTripOpen,
  MAX_CODE_ATTEMPT_COUNT,
  PASSENGER_TYPE_LABELS,
} from '@amberlane/contracts';
import type { AdminTrip } from '@amberlane/contracts/admin';
import { ArrowLeftRight, Ban, CircleCheck, Lock, Pencil, Repeat, Undo2, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { DialogButton } from '../../components/DialogButton';
import { MapsLink, MapView } from '../../components/MapView';
import { Notice } from '../../components/Notice';
import { PageHeader } from '../../components/PageHeader';
import { QueryView } from '../../components/QueryView';
import { TripChip } from '../../components/StatusChips';
import { useSalon } from '../../hooks/useAccount';
import { useClock } from '../../hooks/useClock';
import { useTrip } from '../../hooks/useTrips';
import { createRepeatTripInput, createReturnTripInput, STOP_LABELS, STOP_NAMES } from '../../utils/tripForm';
import { formatPassengerMessage, formatRoute } from '../../utils/tripText';
import { OverrideHistory } from '../overrides/OverrideHistory';
import { CopyMessageButton } from './CopyMessageButton';
import { ReassignDialog } from './ReassignDialog';
import { StopIcon } from './StopIcon';
import { createStopMarker } from './stopMarkers';
import { EditTripDialog, TripDialog } from './TripDialog';
import { TripOverrideDialog } from './TripOverrideDialog';

function RouteCard({ trip }: { trip: AdminTrip }): ReactElement {
  return (
    <Card title="Route">
      {STOP_NAMES.map((stopName) => (
        <div key={stopName} className="flex flex-wrap items-center gap-3">
          <StopIcon stopName={stopName} />
          <div className="flex-1 basis-32 wrap-anywhere">
            <p className="overline-label">{STOP_LABELS[stopName]}</p>
            <p className="font-bold">{trip[stopName].address}</p>
          </div>
          <MapsLink position={trip[stopName]} />
        </div>
      ))}
      <MapView
        className="min-h-72 flex-1"
        markers={STOP_NAMES.map((stopName) => createStopMarker(stopName, trip[stopName]))}
        viewKey={JSON.stringify([trip.pickup, trip.drop, trip.status])}
      />
    </Card>
  );
}

function CodesCard({ trip }: { trip: AdminTrip }): ReactElement {
  const salon = useSalon();

  return (
    <Card
      title="Codes"
      className="text-text scheme-dark"
      actions={<CopyMessageButton trip={trip} variant="primary" />}
    >
      <dl className="grid grid-cols-2 gap-3">
        {Object.entries({ Start: trip.startCode, Finish: trip.finishCode }).map(([label, code]) => (
          <div key={label} className="rounded-control bg-background px-4 py-3">
            <dt className="overline-label">{label}</dt>
            <dd className="text-3xl font-extrabold tracking-widest text-primary">{code}</dd>
          </div>
        ))}
      </dl>
      <p className="text-caption/5 wrap-anywhere whitespace-pre-line text-muted select-all">
        {formatPassengerMessage(trip, salon)}
      </p>
    </Card>
  );
}

function DetailsCard({ trip }: { trip: AdminTrip }): ReactElement {
  const { formatRelativeTime } = useClock();

  return (
    <Card title="Details" className="flex-1">
      <DetailList
        valuesByLabel={{
          Driver: (
            <Link to={`/drivers/${trip.driverId}`} className="text-link">
              {trip.driverName}
            </Link>
          ),
          Passenger: `${PASSENGER_TYPE_LABELS[trip.passengerType]} · ${formatCount(trip.passengerCount, 'person', 'people')}`,
          Started: trip.startedAt && formatRelativeTime(trip.startedAt),
          Finished: trip.finishedAt && formatRelativeTime(trip.finishedAt),
          'Wrong codes': trip.codeAttempts > 0 && `${trip.codeAttempts} of ${MAX_CODE_ATTEMPT_COUNT}`,
          Notes: trip.notes,
        }}
      />
      {isTripOpen(trip) && (
        <div className="mt-auto flex flex-wrap gap-2 pt-2 *:grow">
          <DialogButton icon={Pencil} dialog={<EditTripDialog trip={trip} />}>
            Edit
          </DialogButton>
          {trip.status === 'assigned' && (
            <DialogButton icon={ArrowLeftRight} dialog={<ReassignDialog trip={trip} />}>
              Reassign
            </DialogButton>
          )}
          <DialogButton icon={CircleCheck} dialog={<TripOverrideDialog trip={trip} action="complete" />}>
            Complete
          </DialogButton>
          <DialogButton
            variant="dangerOutline"
            icon={Ban}
            dialog={<TripOverrideDialog trip={trip} action="cancel" />}
          >
            Cancel trip
          </DialogButton>
        </div>
      )}
    </Card>
  );
}

export function TripPage(): ReactElement {
  const query = useTrip(useParams().tripId ?? '');
  const { timeZone } = useSalon();
  const { today, formatRelativeTime } = useClock();

  return (
    <QueryView query={query}>
      {(trip) => (
        <>
          <PageHeader
            parentPath={`/trips?date=${getLocalDate(trip.scheduledAt, timeZone)}`}
            title={trip.passengerName}
            subtitle={`${formatRelativeTime(trip.scheduledAt)} · ${formatRoute(trip)}`}
            chip={<TripChip trip={trip} />}
          >
            <DialogButton
              icon={Repeat}
              dialog={<TripDialog title="Book again" initialInput={createRepeatTripInput(trip, today)} />}
            >
              Book again
            </DialogButton>
            <DialogButton
              icon={Undo2}
              dialog={<TripDialog title="Return trip" initialInput={createReturnTripInput(trip, timeZone)} />}
            >
              Add return trip
            </DialogButton>
          </PageHeader>
          {isTripLocked(trip) && (
            <Notice
              tone="error"
              icon={Lock}
              actions={
                <DialogButton dialog={<TripOverrideDialog trip={trip} action="unlock" />}>
                  Unlock
                </DialogButton>
              }
            >
              <strong>This trip is locked</strong> after {trip.codeAttempts} wrong codes.
            </Notice>
          )}
          {trip.isConfirmedOffline && (
            <Notice role="note" tone="info" icon={WifiOff}>
              <strong>Confirmed offline.</strong> The phone accepted a code without signal, and the server
              checked it later.
            </Notice>
          )}
          <div className="grid grid-cols-1 gap-4 md:grid-cols-2">
            <div className="flex flex-col gap-4">
              {isTripOpen(trip) && <CodesCard trip={trip} />}
              <DetailsCard trip={trip} />
            </div>
            <RouteCard trip={trip} />
          </div>
          <OverrideHistory subjectId={trip.id} />
        </>
      )}
    </QueryView>
  );
}
