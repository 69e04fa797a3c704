import type { ReactElement } from 'react';
import { useDismissNotice, useNotices } from '../hooks/useNotices';
import { Banner } from './Banner';

/** Rejected actions and office decisions, each displayed until the driver dismisses it. */
export function Notices(): ReactElement[] {
  const dismissNotice = useDismissNotice();
  return useNotices().map(({ id, title, message }) => (
    <Banner key={id} tone="error" title={title} detail={message} onDismiss={() => dismissNotice.mutate(id)} />
  ));
}
