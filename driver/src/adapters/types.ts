export type { LocalFile, MediaSource } from '@amberlane/contracts';

export type Unsubscribe = () => void;

/** `undetermined`: a request shows the system prompt. `denied`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';
