import { type ErrorResponse, errorResponseSchema, SERVER_TIME_HEADER } from '@amberlane/contracts';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { clearToken, getAuthHeaders } from './authStore';

export const REQUEST_TIMEOUT_MS = 10_000;
export const TRANSFER_TIMEOUT_MS = 60_000;

const CONNECTION_ERROR = {
  code: 'connection_failed',
  message: 'The server did not answer. Check the connection and try again.',
};

/** `message` can be shown to the dispatcher. */
export class ApiError extends Error {
  readonly code: string;
  readonly field?: string;

  constructor({ code, message, field }: ErrorResponse) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

let clockOffsetMs = 0;

/** The age of a position must not depend on the office computer's clock. */
export function getServerTimeMs(): number {
  return Date.now() + clockOffsetMs;
}

function createClient(baseURL: string): AxiosInstance {
  const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.request.use((config) => {
    config.headers.set(getAuthHeaders());
    return config;
  });
  client.interceptors.response.use(
    (response) => {
      const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
      // A file can come from the browser's cache, with the header of its first download.
      if (serverTimeMs && response.config.responseType !== 'blob') clockOffsetMs = serverTimeMs - Date.now();
      return response;
    },
    ({ response }: AxiosError) => {
      if (response?.status === 401) clearToken();
      throw new ApiError(errorResponseSchema.safeParse(response?.data).data ?? CONNECTION_ERROR);
    },
  );
  return client;
}

export const adminClient = createClient('/admin/api');
/** For the routes that the console shares with the phone: /media and /clips. */
export const rootClient = createClient('/');

export async function fetchJson<Body>(path: string, params?: object): Promise<Body> {
  return (await adminClient.get<Body>(path, { params })).data;
}
