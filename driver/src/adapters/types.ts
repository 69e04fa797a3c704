export type Unsubscribe = () => void;

/** `undetermined`: a request shows the system prompt. `denied`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface LocalFile {
  uri: string;
  mimeType: string;
}

/** A file on the API server, with the headers that authorize its download. */
export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}
