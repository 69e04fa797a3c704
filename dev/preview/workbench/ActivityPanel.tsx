import type { OpenedLink } from '@amberlane/driver/test/support/fakes/createFakeLinks';
import type { ReactNode } from 'react';
import { Panel, RowText } from './controls';
import type { DeviceConnection } from './PhoneFrame';

function describeLink(link: OpenedLink): { title: string; detail: string } {
  switch (link.kind) {
    case 'directions':
      return {
        title: 'Opened Maps',
        detail: `Directions to ${link.destination.lat}, ${link.destination.lon}`,
      };
    case 'phone':
      return { title: 'Opened the dialler', detail: link.phoneNumber };
    case 'app_settings':
      return { title: 'Opened the app settings', detail: 'Change the access under Phone.' };
    case 'location_settings':
      return { title: 'Opened the location settings', detail: 'Switch on Location services under Phone.' };
  }
}

export function ActivityPanel({ device, state }: DeviceConnection): ReactNode {
  const { dutyNotification, tripNotifications } = state;
  const latestLink = state.openedLinks.at(-1);

  function openTrip(tripId: string): void {
    device.setAppActive(true);
    device.pressTripNotification(tripId);
  }

  return (
    <Panel title="Notifications and links">
      {tripNotifications.map(({ tripId, title, body }) => (
        <button key={tripId} className="row notification" onClick={() => openTrip(tripId)}>
          <RowText title={title} detail={body} />
          <code>Open</code>
        </button>
      ))}
      {latestLink && (
        <div key={state.openedLinks.length} className="row notification">
          <RowText {...describeLink(latestLink)} />
        </div>
      )}
      {dutyNotification && (
        <div className="row notification">
          <RowText title={dutyNotification.title} detail={dutyNotification.body} />
        </div>
      )}
      {!dutyNotification && !latestLink && tripNotifications.length === 0 && (
        <p>Notifications, calls and directions appear here.</p>
      )}
    </Panel>
  );
}
