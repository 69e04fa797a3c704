import { idSchema, type TripChangeKind } from '@amberlane/contracts';
import { z } from 'zod';

const TRIP_CHANGE_KINDS = [
  'assigned',
  'unassigned',
  'edited',
  'cancelled',
  'completed',
  'unlocked',
  'progressed',
] as const satisfies TripChangeKind[];

const driverRowShape = { id: idSchema, driverId: idSchema };

/** The payloads of the SQL function publish_change. */
const databaseChangeSchema = z.discriminatedUnion('entity', [
  z.object({ entity: z.literal('account'), id: idSchema }),
  z.object({ entity: z.literal('session'), ...driverRowShape, hasEnded: z.boolean() }),
  z.object({ entity: z.literal('trip'), ...driverRowShape, kind: z.enum(TRIP_CHANGE_KINDS) }),
  z.object({ entity: z.literal('expense'), ...driverRowShape }),
  z.object({ entity: z.literal('voice_clip'), id: idSchema }),
  z.object({ entity: z.literal('office_presence') }),
]);
export type DatabaseChange = z.infer<typeof databaseChangeSchema>;

export function parseDatabaseChange(payload: string): DatabaseChange {
  return databaseChangeSchema.parse(JSON.parse(payload));
}
