import type { Dependencies } from '@amberlane/backend/src/dependencies';
import { trips, vehicles } from '@amberlane/backend/src/models/index';
import type { FakeFaceVerifier } from '@amberlane/backend/test/support/fakeFaceVerifier';
import {
  formatRelativeDate,
  formatTime,
  getFirstName,
  getLocalDate,
  OVERDUE_TRIP_WINDOW_MS,
} from '@amberlane/contracts';
import { and, desc, eq, gt, or } from 'drizzle-orm';
import { Router } from 'express';
import { type DevState, FACE_RESULTS, type FaceResult, type HandoverCode } from '../common/devApi';

type DevDependencies = Dependencies & { faceVerifier: FakeFaceVerifier };

function formatPickup(scheduledAt: Date, timeZone: string): string {
  const dayLabel = formatRelativeDate(
    getLocalDate(scheduledAt, timeZone),
    getLocalDate(Date.now(), timeZone),
  );
  return `${dayLabel} ${formatTime(scheduledAt, timeZone)}`;
}

/** Returns the next code of each open trip: trips in progress first, then by pickup time. */
async function listHandoverCodes({ config, database }: Dependencies): Promise<HandoverCode[]> {
  const isInProgress = eq(trips.status, 'in_progress');
  const isRecent = gt(trips.scheduledAt, new Date(Date.now() - OVERDUE_TRIP_WINDOW_MS));
  const openTrips = await database
    .select()
    .from(trips)
    .where(or(isInProgress, and(eq(trips.status, 'assigned'), isRecent)))
    .orderBy(desc(isInProgress), trips.scheduledAt);

  return openTrips.map((trip) => ({
    tripId: trip.id,
    driverId: trip.driverId,
    passengerName: getFirstName(trip.passengerName),
    pickupLabel: formatPickup(trip.scheduledAt, config.salon.timeZone),
    ...(trip.status === 'assigned'
      ? { action: 'start', code: trip.startCode }
      : { action: 'finish', code: trip.finishCode }),
  }));
}

/** The routes behind the preview's controls. They have no authentication, so serve them on loopback only. */
export function createDevRouter(dependencies: DevDependencies): Router {
  const { database, faceVerifier } = dependencies;
  let faceResult: FaceResult = 'passed';

  async function getDevState(): Promise<DevState> {
    const vehicleRows = await database.select().from(vehicles).orderBy(vehicles.plate);
    return {
      faceResult,
      vehicles: vehicleRows.map(({ qrCode, plate, model }) => ({ qrCode, label: `${plate} ${model}` })),
      handoverCodes: await listHandoverCodes(dependencies),
    };
  }

  const router = Router();
  router.get('/state', async (_request, response) => {
    response.json(await getDevState());
  });
  for (const result of FACE_RESULTS) {
    router.put(`/face-result/${result}`, async (_request, response) => {
      faceResult = result;
      faceVerifier.setResult(result);
      response.json(await getDevState());
    });
  }
  return router;
}
