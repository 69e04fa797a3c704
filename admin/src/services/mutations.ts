import { ERROR_MESSAGES, MAX_UPLOAD_BYTES } from '@amberlane/contracts';
import type {
  AdminDriver,
  AdminTrip,
  AdminVehicle,
  CreateDriverRequest,
  CreateTripRequest,
  CreateVehicleRequest,
  DocumentDetails,
  DriverDetails,
  EndSessionRequest,
  ExpenseDecision,
  OverrideRequest,
  ReassignTripRequest,
  ResetPasswordRequest,
  SessionOdometerRequest,
  TripDetails,
  VehicleDetails,
  VehicleOdometerRequest,
} from '@amberlane/contracts/admin';
import type { AxiosResponse } from 'axios';
import { adminClient, TRANSFER_TIMEOUT_MS } from './apiClient';
import { queryClient } from './queryClient';

/** Resolves after the visible queries have been refetched, so that the page already shows the change. */
async function commitWrite<Body>(request: Promise<AxiosResponse<Body>>): Promise<Body> {
  try {
    const { data } = await request;
    await queryClient.invalidateQueries();
    return data;
  } catch (error) {
    // A rejection often means that the displayed record is stale.
    void queryClient.invalidateQueries();
    throw error;
  }
}

export function createTrip(request: CreateTripRequest): Promise<AdminTrip> {
  return commitWrite(adminClient.post('/trips', request));
}

export function updateTrip(tripId: string, details: TripDetails): Promise<AdminTrip> {
  return commitWrite(adminClient.patch(`/trips/${tripId}`, details));
}

export function reassignTrip(tripId: string, request: ReassignTripRequest): Promise<AdminTrip> {
  return commitWrite(adminClient.post(`/trips/${tripId}/reassign`, request));
}

export function overrideTrip(
  tripId: string,
  action: 'cancel' | 'complete' | 'unlock' | 'resolve-conflict',
  request: OverrideRequest,
): Promise<AdminTrip> {
  return commitWrite(adminClient.post(`/trips/${tripId}/${action}`, request));
}

export function endSession(sessionId: string, request: EndSessionRequest): Promise<void> {
  return commitWrite(adminClient.post(`/sessions/${sessionId}/end`, request));
}

export function correctSessionOdometer(sessionId: string, request: SessionOdometerRequest): Promise<void> {
  return commitWrite(adminClient.post(`/sessions/${sessionId}/odometer`, request));
}

export function approveFaceCheck(faceCheckId: string, request: OverrideRequest): Promise<void> {
  return commitWrite(adminClient.post(`/face-checks/${faceCheckId}/approve`, request));
}

export function createDriver(request: CreateDriverRequest): Promise<AdminDriver> {
  return commitWrite(adminClient.post('/drivers', request));
}

export function updateDriver(driverId: string, details: DriverDetails): Promise<void> {
  return commitWrite(adminClient.patch(`/drivers/${driverId}`, details));
}

export function resetDriverPassword(driverId: string, request: ResetPasswordRequest): Promise<void> {
  return commitWrite(adminClient.post(`/drivers/${driverId}/password`, request));
}

export function setDriverAccess(
  driverId: string,
  action: 'enable' | 'disable',
  request: OverrideRequest,
): Promise<void> {
  return commitWrite(adminClient.post(`/drivers/${driverId}/${action}`, request));
}

export async function addEnrolmentPhoto(driverId: string, file: File): Promise<void> {
  if (file.size > MAX_UPLOAD_BYTES) throw new Error(ERROR_MESSAGES.image_too_large);
  await commitWrite(
    adminClient.postForm(`/drivers/${driverId}/photos`, { file }, { timeout: TRANSFER_TIMEOUT_MS }),
  );
}

export function deleteEnrolmentPhoto(photoId: string): Promise<void> {
  return commitWrite(adminClient.delete(`/enrolment-photos/${photoId}`));
}

export function createDocument(driverId: string, details: DocumentDetails): Promise<void> {
  return commitWrite(adminClient.post(`/drivers/${driverId}/documents`, details));
}

export function updateDocument(documentId: string, details: DocumentDetails): Promise<void> {
  return commitWrite(adminClient.patch(`/documents/${documentId}`, details));
}

export function deleteDocument(documentId: string): Promise<void> {
  return commitWrite(adminClient.delete(`/documents/${documentId}`));
}

export function createVehicle(request: CreateVehicleRequest): Promise<AdminVehicle> {
  return commitWrite(adminClient.post('/vehicles', request));
}

export function updateVehicle(vehicleId: string, details: VehicleDetails): Promise<void> {
  return commitWrite(adminClient.patch(`/vehicles/${vehicleId}`, details));
}

export function correctVehicleOdometer(vehicleId: string, request: VehicleOdometerRequest): Promise<void> {
  return commitWrite(adminClient.post(`/vehicles/${vehicleId}/odometer`, request));
}

export function decideExpense(expenseId: string, decision: ExpenseDecision): Promise<void> {
  return commitWrite(adminClient.post(`/expenses/${expenseId}/decision`, decision));
}
