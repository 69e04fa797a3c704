import {
  DOCUMENT_TYPE_LABELS,
  formatCount,
  formatDuration,
  formatExpiry,
  getDocumentValidity,
  getFirstName,
} from '@amberlane/contracts';
import type { AdminTrip, Alert } from '@amberlane/contracts/admin';
import {
  ChevronDown,
  ChevronUp,
  ClockAlert,
  Hourglass,
  IdCard,
  Lock,
  ScanFace,
  UserRoundX,
  WifiOff,
} from 'lucide-react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { Button } from '../../components/Button';
import { DialogButton } from '../../components/DialogButton';
import { Notice } from '../../components/Notice';
import { useClock } from '../../hooks/useClock';
import { DocumentDialog } from '../drivers/DocumentDialog';
import { ReassignDialog } from '../trips/ReassignDialog';
import { EditTripDialog } from '../trips/TripDialog';
import { TripOverrideDialog } from '../trips/TripOverrideDialog';
import { CONFLICT_TEXTS, ConflictDialog } from './ConflictDialog';
import { EndDutyDialog } from './EndDutyDialog';
import { FaceCheckDialog } from './FaceCheckDialog';

const COLLAPSED_ALERT_COUNT = 3;

function TripLink({ trip, children }: { trip: AdminTrip; children: ReactNode }): ReactElement {
  return (
    <Link to={`/trips/${trip.id}`} className="text-link">
      {children}
    </Link>
  );
}

function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { nowMs, today, formatTime, formatRelativeTime } = useClock();
  const name = getFirstName(alert.driverName);

  switch (alert.type) {
    case 'locked_trip':
      return (
        <Notice
          role="listitem"
          tone="error"
          icon={Lock}
          actions={
            <DialogButton dialog={<TripOverrideDialog trip={alert.trip} action="unlock" />}>
              Unlock
            </DialogButton>
          }
        >
          <TripLink trip={alert.trip}>
            {name}'s {formatTime(alert.trip.scheduledAt)} trip
          </TripLink>{' '}
          <strong>is locked</strong> after {alert.trip.codeAttempts} wrong codes.
        </Notice>
      );
    case 'failed_face_check':
      return (
        <Notice
          role="listitem"
          tone="error"
          icon={ScanFace}
          actions={<DialogButton dialog={<FaceCheckDialog alert={alert} />}>Review selfie</DialogButton>}
        >
          <strong>{name}'s face check failed</strong> after {formatCount(alert.attemptNumber, 'try', 'tries')}
          , so duty has not started.
        </Notice>
      );
    case 'late_pickup':
      return (
        <Notice
          role="listitem"
          tone="warning"
          icon={ClockAlert}
          actions={
            <>
              <DialogButton dialog={<EditTripDialog trip={alert.trip} />}>Change time</DialogButton>
              <DialogButton dialog={<ReassignDialog trip={alert.trip} />}>Reassign</DialogButton>
            </>
          }
        >
          <TripLink trip={alert.trip}>
            {name}'s {formatTime(alert.trip.scheduledAt)} pickup
          </TripLink>{' '}
          <strong>is {formatDuration(nowMs - Date.parse(alert.trip.scheduledAt))} late</strong> for{' '}
          {alert.trip.passengerName}.
        </Notice>
      );
    case 'disabled_driver_trip':
      return (
        <Notice
          role="listitem"
          tone="warning"
          icon={UserRoundX}
          actions={<DialogButton dialog={<ReassignDialog trip={alert.trip} />}>Reassign</DialogButton>}
        >
          <TripLink trip={alert.trip}>
            {name}'s trip ({formatRelativeTime(alert.trip.scheduledAt)})
          </TripLink>{' '}
          <strong>needs another driver</strong>, because the account is disabled.
        </Notice>
      );
    case 'offline_conflict':
      return (
        <Notice
          role="listitem"
          tone="warning"
          icon={WifiOff}
          actions={<DialogButton dialog={<ConflictDialog alert={alert} />}>Settle</DialogButton>}
        >
          <strong>
            {name} {alert.action}ed
          </strong>{' '}
          <TripLink trip={alert.trip}>the {formatTime(alert.trip.scheduledAt)} trip</TripLink> without signal,
          but {CONFLICT_TEXTS[alert.outcome]}.
        </Notice>
      );
    case 'long_duty':
      return (
        <Notice
          role="listitem"
          tone="warning"
          icon={Hourglass}
          actions={
            <DialogButton dialog={<EndDutyDialog driverName={alert.driverName} session={alert.session} />}>
              End duty
            </DialogButton>
          }
        >
          <strong>
            {name} has been on duty for {formatDuration(nowMs - Date.parse(alert.session.startedAt))}
          </strong>{' '}
          with {alert.session.plate}.
        </Notice>
      );
    case 'expiring_document': {
      const { status, remainingDayCount } = getDocumentValidity(alert.document.expiry, today);
      return (
        <Notice
          role="listitem"
          tone={status === 'expired' ? 'error' : 'info'}
          icon={IdCard}
          actions={
            <DialogButton dialog={<DocumentDialog driverId={alert.driverId} document={alert.document} />}>
              Update
            </DialogButton>
          }
        >
          <strong>
            {name}'s {DOCUMENT_TYPE_LABELS[alert.document.type].toLowerCase()}
          </strong>{' '}
          {formatExpiry(remainingDayCount)}.
        </Notice>
      );
    }
  }
}

export function AlertList({ alerts }: { alerts: Alert[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (alerts.length === 0) return null;

  return (
    <div className="flex flex-col gap-2">
      <div role="list" aria-label="Needs attention" className="space-y-2">
        {(isExpanded ? alerts : alerts.slice(0, COLLAPSED_ALERT_COUNT)).map((alert) => (
          <AlertRow key={alert.type + alert.id} alert={alert} />
        ))}
      </div>
      {alerts.length > COLLAPSED_ALERT_COUNT && (
        <Button
          size="small"
          className="self-center"
          icon={isExpanded ? ChevronUp : ChevronDown}
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? 'Show fewer' : `Show ${alerts.length - COLLAPSED_ALERT_COUNT} more`}
        </Button>
      )}
    </div>
  );
}
