import type { AdminDriver } from '@amberlane/contracts/admin';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { DutyChip } from '../../components/StatusChips';
import { useOverview } from '../../hooks/useOverview';

export function DriverChip({ driver }: { driver: AdminDriver }): ReactNode {
  const status = useOverview().data?.drivers.find(({ id }) => id === driver.id);
  return driver.active ? status && <DutyChip {...status} /> : <Chip tone="error">Disabled</Chip>;
}
