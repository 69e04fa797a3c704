import type { AdminDriver } from '@amberlane/contracts/admin';
import type { ReactElement } from 'react';
import { OverrideDialog } from '../../components/OverrideDialog';
import { setDriverAccess } from '../../services/mutations';

/** Disables an active driver, or enables a disabled one. */
export function AccessDialog({ driver }: { driver: AdminDriver }): ReactElement {
  return driver.active ? (
    <OverrideDialog
      title={`Disable ${driver.fullName}?`}
      description="The phone is signed out at once and an open duty ends. Today then lists their trips for you to reassign."
      submitLabel="Disable driver"
      successMessage="Driver disabled"
      isDestructive
      suggestedReasons={['Left the salon', 'On long leave']}
      onSubmit={(request) => setDriverAccess(driver.id, 'disable', request)}
    />
  ) : (
    <OverrideDialog
      title={`Enable ${driver.fullName}?`}
      description="The driver can sign in again with the same password."
      submitLabel="Enable driver"
      successMessage="Driver enabled"
      suggestedReasons={['Back at work', 'Disabled by mistake']}
      onSubmit={(request) => setDriverAccess(driver.id, 'enable', request)}
    />
  );
}
