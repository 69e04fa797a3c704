import { getInitials } from '@amberlane/contracts';
import { type ReactNode, useState } from 'react';
import { DRIVER_LOGINS, TEST_PASSWORD } from '../../common/testLogins';
import { Panel, RowText } from './controls';
import type { DeviceConnection } from './PhoneFrame';

export function LoginPanel({ device, state }: DeviceConnection): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSignedIn = state.signedInDriverId !== null;

  function signIn(staffId: string): void {
    setErrorMessage(null);
    device
      .signIn({ identifier: staffId, password: TEST_PASSWORD })
      .catch((error: Error) => setErrorMessage(error.message));
  }

  return (
    <Panel
      title="Test logins"
      action={
        <a href="/" target="_blank" rel="noopener">
          Open a second phone
        </a>
      }
    >
      {Object.values(DRIVER_LOGINS).map(({ staffId, fullName, description }) => (
        <button key={staffId} className="row" disabled={isSignedIn} onClick={() => signIn(staffId)}>
          <span className="initials" aria-hidden>
            {getInitials(fullName)}
          </span>
          <RowText title={fullName} detail={description} />
          <code>{staffId}</code>
        </button>
      ))}
      {errorMessage && !isSignedIn && <p role="alert">{errorMessage}</p>}
      <p>
        {isSignedIn ? 'Sign out in Profile to switch.' : 'Click a driver to sign in.'} Password:{' '}
        <code>{TEST_PASSWORD}</code>
      </p>
    </Panel>
  );
}
