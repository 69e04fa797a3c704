import type { AccountRole, ErrorCode } from '@amberlane/contracts';
import type { ApiClient } from '../apiClient';
import { createJpeg } from '../mediaSamples';
import type { TestServer } from '../testServer';

export interface RouteRequest {
  params?: { id: string };
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  /** Sent unchanged instead of `body`. */
  rawBody?: string;
  /** The text parts of a multipart body. */
  form?: Record<string, unknown>;
  /** The file part that follows `form`. By default it is a photo. */
  file?: Blob;
}

export interface RouteDefinition {
  /** The method and the path pattern, such as "GET /trips/:id". */
  name: string;
  /** The error for a driver who sends a request that was created for another driver. */
  otherDriverError?: ErrorCode;
  /** Stores the records that the route needs, and returns a valid request with every optional field. */
  createRequest(fixture: RouteFixture): RouteRequest | Promise<RouteRequest>;
}

export interface Route extends RouteDefinition {
  /** Empty for a route that needs no token. */
  roles: AccountRole[];
}

const PHOTO = new Blob([new Uint8Array(await createJpeg({ width: 32, height: 32 }))]);

/** An off-duty driver with a vehicle, and functions that store this driver's records. */
export async function createRouteFixture(server: TestServer) {
  const scenario = await server.createOffDutyDriver();
  const driverId = scenario.driver.id;
  const vehicleId = scenario.vehicle.id;
  return {
    ...scenario,
    server,
    createSession: (values = {}) => server.createSession({ driverId, vehicleId, ...values }),
    createTrip: (values = {}) => server.createTrip({ driverId, ...values }),
    createFaceCheck: (values = {}) => server.createFaceCheck({ driverId, ...values }),
    createExpense: (values = {}) => server.createExpense({ driverId, ...values }),
    createDocument: () => server.createDocument({ driverId }),
    createPhoto: () => server.createMedia({ ownerId: driverId, kind: 'expense_photo' }),
  };
}

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;

export async function getIdParams(record: { id: string } | Promise<{ id: string }>) {
  return { id: (await record).id };
}

export function encodeCursor(...sortKey: string[]): string {
  return Buffer.from(sortKey.join(',')).toString('base64url');
}

/** Omits an undefined value and repeats the name for each element of an array. */
function toTextEntries(fields: Record<string, unknown>): [string, string][] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((element): [string, string] => [name, String(element)]));
}

export function callRoute(client: ApiClient, name: string, request: RouteRequest) {
  const { params, query = {}, body, rawBody = JSON.stringify(body), form, file = PHOTO } = request;
  const [method = '', pattern = ''] = name.split(' ');
  const search = new URLSearchParams(toTextEntries(query));
  // The round trip through UTF-8 replaces a lone surrogate, for which encodeURIComponent throws.
  const id = encodeURIComponent(Buffer.from(String(params?.id)).toString());
  const path = `${pattern.replace(':id', id)}?${search}`;
  if (!form) return client.sendRequest(method, path, rawBody, { 'content-type': 'application/json' });

  const formData = new FormData();
  for (const [partName, value] of toTextEntries(form)) formData.append(partName, value);
  formData.append('file', file);
  return client.sendRequest(method, path, formData);
}
