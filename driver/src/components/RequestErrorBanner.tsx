import type { ReactElement } from 'react';
import { getErrorMessage, isConnectionError } from '../utils/appError';
import { Banner } from './Banner';

export function ConnectionNeededBanner({ detail }: { detail: string | null }): ReactElement {
  return <Banner tone="warning" icon="cloud-offline" title="Connection needed" detail={detail} />;
}

interface RequestErrorBannerProps {
  error: Error;
  /** What the driver can do next, or what has been kept. */
  detail: string | null;
}

export function RequestErrorBanner({ error, detail }: RequestErrorBannerProps): ReactElement {
  if (isConnectionError(error)) return <ConnectionNeededBanner detail={detail} />;
  return <Banner tone="error" title={getErrorMessage(error)} detail={detail} />;
}
