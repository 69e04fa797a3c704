import { LOGO } from '@amberlane/driver/src/constants/logo';
import { BRAND_COLORS, FONT_FAMILIES, PALETTES } from '@amberlane/driver/src/constants/tokens';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { ActivityPanel } from './ActivityPanel';
import { CameraPanel } from './CameraPanel';
import { LoginPanel } from './LoginPanel';
import { PassengerPanel } from './PassengerPanel';
import { type DeviceConnection, PhoneFrame } from './PhoneFrame';
import { SettingsPanel } from './SettingsPanel';
import { useDevState } from './useDevState';
import './workbench.css';
import './controls.css';

const CSS_VARIABLES = Object.fromEntries(
  Object.entries({ ...PALETTES.dark, ...FONT_FAMILIES }).map(([name, value]) => [`--${name}`, value]),
);

/** The page around the app: a phone frame, and controls for everything outside the app. */
export function Workbench(): ReactNode {
  useFonts({ PlusJakartaSans_500Medium, PlusJakartaSans_700Bold, PlusJakartaSans_800ExtraBold });
  const [connection, setConnection] = useState<DeviceConnection | null>(null);
  const { devState, setFaceResult } = useDevState();

  return (
    <main className="workbench" style={CSS_VARIABLES}>
      <div className="workbench-column">
        <h1>
          <svg viewBox={`0 0 ${LOGO.size} ${LOGO.size}`} aria-hidden>
            <rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={BRAND_COLORS.gold} />
            <path d={LOGO.roadPath} fill={BRAND_COLORS.navy} fillRule="evenodd" />
          </svg>
          <span>
            Amberlane <small>Preview</small>
          </span>
        </h1>
        {connection && (
          <>
            <LoginPanel {...connection} />
            <PassengerPanel devState={devState} driverId={connection.state.signedInDriverId} />
          </>
        )}
      </div>
      <PhoneFrame connection={connection} onChange={setConnection} />
      {connection && (
        <div className="workbench-column">
          <CameraPanel {...connection} devState={devState} setFaceResult={setFaceResult} />
          <SettingsPanel {...connection} />
          <ActivityPanel {...connection} />
        </div>
      )}
    </main>
  );
}
