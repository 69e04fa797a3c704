import { lazy } from 'react';
import { createBrowserRouter } from 'react-router';
import { App } from './App';
import { DriverPage } from './pages/drivers/DriverPage';
import { DriversPage } from './pages/drivers/DriversPage';
import { ErrorPage } from './pages/ErrorPage';
import { ExpensesPage } from './pages/expenses/ExpensesPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { OverridesPage } from './pages/overrides/OverridesPage';
import { TodayPage } from './pages/today/TodayPage';
import { TripPage } from './pages/trips/TripPage';
import { TripsPage } from './pages/trips/TripsPage';
import { VehiclesPage } from './pages/vehicles/VehiclesPage';

const ReportsPage = lazy(async () => ({
  default: (await import('./pages/reports/ReportsPage')).ReportsPage,
}));
const VehiclePage = lazy(async () => ({
  default: (await import('./pages/vehicles/VehiclePage')).VehiclePage,
}));

export const router = createBrowserRouter(
  [
    {
      Component: App,
      ErrorBoundary: ErrorPage,
      children: [
        { index: true, Component: TodayPage },
        { path: 'trips', Component: TripsPage },
        { path: 'trips/:tripId', Component: TripPage },
        { path: 'bills', Component: ExpensesPage },
        { path: 'drivers', Component: DriversPage },
        { path: 'drivers/:driverId', Component: DriverPage },
        { path: 'vehicles', Component: VehiclesPage },
        { path: 'vehicles/:vehicleId', Component: VehiclePage },
        { path: 'reports', Component: ReportsPage },
        { path: 'log', Component: OverridesPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
