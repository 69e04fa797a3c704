import { CloudOff } from 'lucide-react';
import { type ReactElement, Suspense, useEffect } from 'react';
import { Outlet, useLocation } from 'react-router';
import { Toaster } from 'sonner';
import { Notice } from '../components/Notice';
import { Skeleton } from '../components/QueryView';
import { useClock } from '../hooks/useClock';
import { closeDialog, useDialog } from '../hooks/useDialog';
import { usePolledOverview } from '../hooks/useOverview';
import { Sidebar } from './Sidebar';
import { TalkPanel } from './TalkPanel';

/** Clears the Talk bar of narrow screens. */
const TOAST_OFFSET = { bottom: 88 };
const TOAST_CLASSES = {
  toast:
    'flex w-full items-center gap-3 rounded-control border border-border bg-raised px-4 py-3.5 font-sans text-text shadow-xl scheme-dark',
  title: 'font-bold',
  description: 'text-muted',
  icon: 'text-success in-data-[type=error]:text-error',
};

export function Layout(): ReactElement {
  const overview = usePolledOverview();
  const dialog = useDialog();
  const { pathname } = useLocation();
  const { formatTime } = useClock();

  useEffect(() => closeDialog, [pathname]);

  return (
    <div className="grid h-dvh grid-cols-1 grid-rows-[auto_minmax(0,1fr)_auto] lg:grid-cols-[15rem_minmax(0,1fr)] lg:grid-rows-[minmax(0,1fr)_auto]">
      <a
        href="#content"
        className="fixed top-3 left-3 z-20 rounded-tile bg-primary px-4 py-3 font-bold text-onPrimary not-focus:-translate-y-20"
      >
        Skip to content
      </a>
      <Sidebar overview={overview.data} />
      {/* The key resets the scroll position on navigation. */}
      <main
        key={pathname}
        id="content"
        tabIndex={0}
        className="relative overflow-y-auto -outline-offset-2 lg:row-span-2"
      >
        <div className="mx-auto flex max-w-400 flex-col gap-4 p-4 lg:px-7 lg:py-6">
          {overview.isRefetchError && (
            <Notice tone="warning" icon={CloudOff}>
              <strong>The server is not answering.</strong> Last updated at{' '}
              {formatTime(overview.dataUpdatedAt)}. Reconnecting…
            </Notice>
          )}
          <Suspense fallback={<Skeleton />}>
            <Outlet />
          </Suspense>
        </div>
      </main>
      <TalkPanel />
      {dialog}
      <div className="pointer-events-none fixed z-20">
        <Toaster
          position="bottom-center"
          offset={TOAST_OFFSET}
          mobileOffset={TOAST_OFFSET}
          toastOptions={{ unstyled: true, classNames: TOAST_CLASSES }}
        />
      </div>
    </div>
  );
}
