import { ERROR_MESSAGES, rejectionSchema, SERVER_TIME_HEADER } from '@amberlane/contracts';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { FileStore } from '../adapters/fileStore';
import type { LocalFile, MediaSource } from '../adapters/types';
import { AppError, createConnectionError } from '../utils/appError';
import type { Clock } from './clock';

export const REQUEST_TIMEOUT_MS = 10_000;
// On Android the timeout covers the whole transfer.
const UPLOAD_TIMEOUT_MS = 60_000;

export interface ConnectionState {
  isOffline: boolean;
}

/** The token of one driver. */
export interface Credentials {
  /** Resolves to null while that driver is signed out or the keychain is unavailable. */
  loadToken(): Promise<string | null>;
  getLoadedToken(): string | null;
  handleRejectedToken(token: string): void;
}

export interface ApiDependencies {
  apiUrl: string;
  clock: Clock;
  connection: StoreApi<ConnectionState>;
  fileStore: FileStore;
}

export interface UploadOptions {
  fields?: Record<string, string>;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** A request resolves to its schema-valid response body, or rejects with an AppError. */
export interface ApiClient {
  get<Body>(
    path: string,
    schema: z.ZodType<Body>,
    options?: Pick<AxiosRequestConfig, 'params' | 'signal'>,
  ): Promise<Body>;
  post<Body>(path: string, schema: z.ZodType<Body>, data?: unknown, timeoutMs?: number): Promise<Body>;
  patch<Body>(path: string, schema: z.ZodType<Body>, data: unknown): Promise<Body>;
  delete(path: string): Promise<unknown>;
  upload<Body>(
    path: string,
    schema: z.ZodType<Body>,
    file: LocalFile,
    options?: UploadOptions,
  ): Promise<Body>;
  getMediaSource(mediaUrl: string): MediaSource;
}

function parseResponse<Body>({ status, data }: AxiosResponse, schema: z.ZodType<Body>): Body {
  const body = status < 300 ? schema.safeParse(data) : undefined;
  if (body?.success) return body.data;

  const rejection = rejectionSchema.safeParse(data).data;
  if (!rejection) throw new AppError('unavailable', ERROR_MESSAGES.service_unavailable);
  if (status === 429 || status >= 500) throw new AppError('unavailable', rejection.message, rejection);
  throw new AppError(status === 401 ? 'unauthorized' : 'rejected', rejection.message, rejection);
}

/** Without `credentials`, requests are anonymous. */
export function createApiClient(
  { apiUrl, clock, connection, fileStore }: ApiDependencies,
  credentials?: Credentials,
): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    // Every path is appended to baseURL, so the token never reaches another origin.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const requestTimeMs = Date.now();
    try {
      const response = await http.request(config);
      // A captive portal or a proxy's error page does not send this header.
      const serverTimeMs = z.coerce.number().positive().parse(response.headers[SERVER_TIME_HEADER]);
      clock.recordServerTime(serverTimeMs, requestTimeMs);
      connection.setState({ isOffline: false });
      return response;
    } catch (error) {
      if (axios.isCancel(error)) throw error;
      connection.setState({ isOffline: true });
      const isTimeout = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
      throw isTimeout
        ? new AppError('timeout', 'The connection is too slow right now.')
        : createConnectionError();
    }
  }

  async function requestBody<Body>(config: AxiosRequestConfig, schema: z.ZodType<Body>): Promise<Body> {
    if (!credentials) return parseResponse(await sendRequest(config), schema);

    const token = await credentials.loadToken();
    // A request without the token would get a 401, which signs the driver out.
    if (token === null) throw createConnectionError();
    const response = await sendRequest({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    });
    if (response.status === 401) credentials.handleRejectedToken(token);
    return parseResponse(response, schema);
  }

  return {
    get: (url, schema, options) => requestBody({ method: 'GET', url, ...options }, schema),
    post: (url, schema, data = {}, timeout) => requestBody({ method: 'POST', url, data, timeout }, schema),
    patch: (url, schema, data) => requestBody({ method: 'PATCH', url, data }, schema),
    delete: (url) => requestBody({ method: 'DELETE', url }, z.unknown()),
    async upload(url, schema, file, { fields = {}, onProgress, signal } = {}) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      await fileStore.appendToForm(form, 'file', file);
      return requestBody(
        {
          method: 'POST',
          url,
          data: form,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: (event) => onProgress?.(Math.min(event.progress ?? 0, 1)),
          signal,
        },
        schema,
      );
    },
    getMediaSource: (mediaUrl) => ({
      uri: http.getUri({ url: mediaUrl }),
      headers: { Authorization: `Bearer ${credentials?.getLoadedToken() ?? ''}` },
    }),
  };
}
