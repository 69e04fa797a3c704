import { getSalonToday } from '@amberlane/backend/test/support/testSalon';
import { addDays, MINUTE_MS } from '@amberlane/contracts';
import type { Office } from '../support/office';

export const DAY_MINUTE_COUNT = 24 * 60;
export const LONG_NAME = 'Venkatanarasimharajuvaripeta Subramaniam Krishnamurthy';

type TripValues = Partial<Parameters<Office['createTrip']>[0]>;

export function getOffsetDate(minuteOffset: number) {
  return new Date(Date.now() + minuteOffset * MINUTE_MS);
}

const PLACES = {
  salon: { area: 'Al Barsha', address: 'Salon, rear entrance, 23rd Street', lat: 25.1124, lon: 55.2005 },
  marina: {
    area: 'Dubai Marina',
    address: 'Marina Gate 2, visitor parking, level B1',
    lat: 25.0868,
    lon: 55.1476,
  },
  jumeirah: { area: 'Jumeirah 1', address: 'Villa 12, Beach Road', lat: 25.2285, lon: 55.2593 },
  businessBay: { area: 'Business Bay', address: 'Executive Towers, tower F', lat: 25.1891, lon: 55.2643 },
  springs: { area: 'The Springs', address: 'Springs 7, street 3, villa 41', lat: 25.0561, lon: 55.1842 },
};

function createRoute(pickupName: keyof typeof PLACES, dropName: keyof typeof PLACES): TripValues {
  const { area: pickupArea, address: pickupAddress, lat: pickupLat, lon: pickupLon } = PLACES[pickupName];
  const { area: dropArea, address: dropAddress, lat: dropLat, lon: dropLon } = PLACES[dropName];
  return { pickupArea, pickupAddress, pickupLat, pickupLon, dropArea, dropAddress, dropLat, dropLon };
}

const CUSTOMER: TripValues = { passengerType: 'customer', passengerName: 'Huda Saleh' };

/** The key is the pickup time in minutes from now. Trips in the past are completed. */
const TRIPS = new Map<number, TripValues>([
  [-DAY_MINUTE_COUNT + 65, createRoute('salon', 'springs')],
  [-DAY_MINUTE_COUNT + 290, { ...createRoute('businessBay', 'salon'), ...CUSTOMER }],
  [-80, { ...createRoute('jumeirah', 'salon'), ...CUSTOMER }],
  [170, { ...createRoute('businessBay', 'salon'), ...CUSTOMER, status: 'cancelled' }],
  [260, createRoute('marina', 'springs')],
  [DAY_MINUTE_COUNT, createRoute('salon', 'jumeirah')],
  [DAY_MINUTE_COUNT + 150, { ...createRoute('springs', 'salon'), ...CUSTOMER }],
  [3 * DAY_MINUTE_COUNT, createRoute('salon', 'businessBay')],
]);

/** Creates an off-duty driver with documents and with trips before, on and after today. */
export async function createSampleDay(office: Office) {
  const { driver, vehicle, login } = await office.createOffDutyDriver({
    fullName: 'Rashid Malik',
    staffId: 'DRV-014',
    role: 'Senior driver',
  });
  const driverId = driver.id;
  await office.updateVehicle(vehicle.id, { plate: 'K 40217', model: 'Innova', lastOdometerKm: 48_210 });
  await office.createDocument({ driverId, number: '2204817' });
  await office.createDocument({
    driverId,
    type: 'visa',
    number: '7731902',
    expiry: addDays(getSalonToday(), 21),
  });

  for (const [minuteOffset, values] of TRIPS) {
    const scheduledAt = getOffsetDate(minuteOffset);
    const completion: TripValues = {
      status: 'completed',
      startedAt: scheduledAt,
      finishedAt: getOffsetDate(minuteOffset + 27),
    };
    await office.createTrip({ ...values, ...(minuteOffset < 0 && completion), driverId, scheduledAt });
  }
  const nextTrip = await office.createTrip({
    ...createRoute('salon', 'marina'),
    driverId,
    scheduledAt: getOffsetDate(34),
    passengerName: 'Mariam Aziz',
    passengerCount: 2,
    notes: 'Two kit cases and a folding bed. Keep the boot clear.',
  });

  function startSession() {
    return office.createSession({
      driverId,
      vehicleId: vehicle.id,
      startOdometerKm: 48_216,
      startedAt: getOffsetDate(-133),
    });
  }

  async function applyLongText() {
    await office.updateDriver(driverId, {
      fullName: LONG_NAME,
      role: 'Senior driver and fleet coordinator',
    });
    await office.updateVehicle(vehicle.id, {
      make: 'Mercedes-Benz',
      model: 'Sprinter Tourer Extra Long',
      plate: 'Abu Dhabi 17 402179',
    });
    await office.updateTrip(nextTrip.id, {
      pickupArea: 'Mohammed Bin Rashid Al Maktoum City District One',
      pickupAddress: 'Residences 14, service entrance behind the community centre, ask security for gate 3B',
      dropArea: 'Jumeirah Village Triangle District 9 North',
      dropLon: PLACES.salon.lon,
      passengerName: 'Maria-Concepcion-Guadalupe Santos',
      passengerCount: 12,
    });
  }

  return { driver, vehicle, login, nextTrip, startSession, applyLongText };
}
