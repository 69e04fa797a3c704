import { formatTime } from '@amberlane/contracts';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { environmentStore } from '../device/environmentStore';
import { previewConfig } from '../previewConfig';

const CLOCK_INTERVAL_MS = 1000;
const SIGNAL_PATH = 'M1 8h2v3H1zM6 6h2v5H6zM11 3.5h2V11h-2zM16 1h2v10h-2z';
const AIRPLANE_PATH = 'M18 6l-1-.5h-4L9 1H8l2 4.5H6.5L5 4l.5 2L5 8l1.5-1.5H10L8 11h1l4-4.5h4z';

export function SystemBars(): ReactNode {
  const isAirplaneModeOn = useStore(environmentStore, (environment) => environment.isAirplaneModeOn);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <div className="status-bar" data-time={formatTime(nowMs, previewConfig.timeZone)} aria-hidden>
        <svg width="50" height="12" fill="currentColor" stroke="currentColor" strokeLinejoin="round">
          <path d={isAirplaneModeOn ? AIRPLANE_PATH : SIGNAL_PATH} />
          <rect x="25.5" y="0.5" width="21" height="11" rx="3.5" fill="none" opacity="0.5" />
          <rect x="28" y="3" width="14" height="6" rx="1.5" />
          <path d="M48.5 4v4" opacity="0.5" />
        </svg>
      </div>
      <div className="home-indicator" />
    </>
  );
}
