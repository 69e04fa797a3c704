import type { trips } from '@amberlane/backend/src/models/index';
import { getCyclicItem } from './seedContext';
import { createSeedId } from './seedIds';

/** All seeded trips share one pair of codes, which `npm run dev` prints. */
export const SEED_CODES = { startCode: '4821', finishCode: '7305' } as const;

export type NewTrip = typeof trips.$inferInsert;

const SALON = { area: 'Al Barsha', address: 'Salon, rear entrance, 23rd Street', lat: 25.1124, lon: 55.1986 };

const DESTINATIONS = [
  { area: 'Dubai Marina', address: 'Marina Gate 2, visitor parking, level B1', lat: 25.0871, lon: 55.1475 },
  { area: 'Business Bay', address: 'Executive Towers, Tower G lobby', lat: 25.1905, lon: 55.2658 },
  { area: 'The Springs', address: 'Springs 7, Street 4, Villa 22', lat: 25.0592, lon: 55.1834 },
  { area: 'Jumeirah 1', address: 'Villa 18, 24B Street', lat: 25.2214, lon: 55.2572 },
  { area: 'The Greens', address: 'Al Ghaf 3, main gate', lat: 25.0931, lon: 55.1712 },
  { area: 'Downtown', address: 'Burj Views, Tower A drop-off', lat: 25.1926, lon: 55.2854 },
  { area: 'Palm Jumeirah', address: 'Shoreline 9, beach side', lat: 25.1109, lon: 55.1437 },
  { area: 'Mirdif', address: 'Villa 7, 47th Street', lat: 25.2247, lon: 55.4246 },
  { area: 'Arabian Ranches', address: 'Saheel 2, Street 6, Villa 41', lat: 25.0553, lon: 55.2621 },
] as const;

const PASSENGERS = [
  {
    passengerName: 'Mariam Saleh',
    passengerType: 'technician',
    passengerCount: 2,
    notes: 'Two kit cases and a folding bed. Keep the boot clear.',
  },
  { passengerName: 'Leila Nasser', passengerType: 'customer', notes: 'Prefers the air conditioning low.' },
  { passengerName: 'Grace Santos', passengerType: 'technician', notes: 'Keep the nail kit upright.' },
  {
    passengerName: 'Noor Khalid',
    passengerType: 'customer',
    passengerCount: 2,
    notes: 'Travels with her mother, who needs the front seat.',
  },
  {
    passengerName: 'Priya Nair',
    passengerType: 'technician',
    passengerCount: 3,
    notes: 'Bridal team. Security asks for ID at the gate.',
  },
  { passengerName: 'Elena Petrova', passengerType: 'customer' },
  { passengerName: 'Amina Yusuf', passengerType: 'technician' },
] as const;

/** An even `tripIndex` leaves the salon, and the next index is the same passenger's return. */
export function buildTrip(driverId: string, scheduledAt: Date, tripIndex: number): NewTrip {
  const appointmentIndex = Math.floor(tripIndex / 2);
  const destination = getCyclicItem(DESTINATIONS, appointmentIndex);
  const [pickup, drop] = tripIndex % 2 === 0 ? [SALON, destination] : [destination, SALON];

  return {
    id: createSeedId(),
    driverId,
    scheduledAt,
    pickupArea: pickup.area,
    pickupAddress: pickup.address,
    pickupLat: pickup.lat,
    pickupLon: pickup.lon,
    dropArea: drop.area,
    dropAddress: drop.address,
    dropLat: drop.lat,
    dropLon: drop.lon,
    ...getCyclicItem(PASSENGERS, appointmentIndex),
    ...SEED_CODES,
  };
}
