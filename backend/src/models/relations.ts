import { relations } from 'drizzle-orm';
import { documents, drivers } from './accounts';
import { breakPeriods, dutySessions } from './duty';
import { enrolmentPhotos } from './faces';
import { driverVehicles, vehicles } from './vehicles';

export const dutySessionRelations = relations(dutySessions, ({ one, many }) => ({
  vehicle: one(vehicles, { fields: [dutySessions.vehicleId], references: [vehicles.id] }),
  breaks: many(breakPeriods),
}));

export const breakPeriodRelations = relations(breakPeriods, ({ one }) => ({
  session: one(dutySessions, { fields: [breakPeriods.sessionId], references: [dutySessions.id] }),
}));

export const driverRelations = relations(drivers, ({ many }) => ({
  assignments: many(driverVehicles),
  documents: many(documents),
  enrolmentPhotos: many(enrolmentPhotos),
}));

export const driverVehicleRelations = relations(driverVehicles, ({ one }) => ({
  driver: one(drivers, { fields: [driverVehicles.driverId], references: [drivers.id] }),
}));

export const documentRelations = relations(documents, ({ one }) => ({
  driver: one(drivers, { fields: [documents.driverId], references: [drivers.id] }),
}));

export const enrolmentPhotoRelations = relations(enrolmentPhotos, ({ one }) => ({
  driver: one(drivers, { fields: [enrolmentPhotos.driverId], references: [drivers.id] }),
}));
