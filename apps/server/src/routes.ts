import { departmentRoutes } from './features/departments/routes';
import { dutyRoutes } from './features/duty/routes';
import { healthRoutes } from './features/health/routes';
import { monthRoutes } from './features/months/routes';
import { sessionRoutes } from './features/sessions/routes';
import { spotRoutes } from './features/spots/routes';
import { stationRoutes } from './features/stations/routes';
import { tradeRoutes } from './features/trades/routes';
import type { Route } from './http/route';

export const routes: Route[] = [
  ...monthRoutes,
  ...spotRoutes,
  ...tradeRoutes,
  ...dutyRoutes,
  ...sessionRoutes,
  ...departmentRoutes,
  ...stationRoutes,
  ...healthRoutes,
];
