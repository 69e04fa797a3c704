import type { Coordinates } from '@amberlane/contracts';
import { createStore } from 'zustand/vanilla';
import type { Links } from '../../../src/adapters/links';

export type OpenedLink =
  | { kind: 'directions'; destination: Coordinates }
  | { kind: 'phone'; phoneNumber: string }
  | { kind: 'app_settings' }
  | { kind: 'location_settings' };

export function createFakeLinks() {
  const store = createStore<{ openedLinks: OpenedLink[]; hasHandler: boolean }>(() => ({
    openedLinks: [],
    hasHandler: true,
  }));

  async function openLink(link: OpenedLink) {
    const { openedLinks, hasHandler } = store.getState();
    if (!hasHandler) throw new Error(`No app handles a link of kind "${link.kind}"`);
    store.setState({ openedLinks: [...openedLinks, link] });
  }

  const adapter: Links = {
    openDirections: ({ lat, lon }) => openLink({ kind: 'directions', destination: { lat, lon } }),
    dialPhoneNumber: (phoneNumber) => openLink({ kind: 'phone', phoneNumber }),
    openAppSettings: () => openLink({ kind: 'app_settings' }),
    openLocationSettings: () => openLink({ kind: 'location_settings' }),
  };

  return {
    ...adapter,
    store,
    getOpenedLinks: () => store.getState().openedLinks,
    setHandlerInstalled: (hasHandler: boolean) => store.setState({ hasHandler }),
  };
}
