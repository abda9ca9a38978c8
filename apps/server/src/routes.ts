import { alertRoutes } from './features/alerts/routes';
import { authRoutes } from './features/auth/routes';
import { webAuthRoutes } from './features/auth/webRoutes';
import { calendarRoutes } from './features/calendar/routes';
import { coverRoutes } from './features/cover/routes';
import { departmentRoutes } from './features/departments/routes';
import { dutyRoutes } from './features/duty/routes';
import { healthRoutes } from './features/health/routes';
import { helpRoutes } from './features/help/routes';
import { invitationRoutes } from './features/invitations/routes';
import { memberRoutes } from './features/members/routes';
import { openApiRoute } from './features/openApi/routes';
import { patternRoutes } from './features/patterns/routes';
import { prefsRoutes } from './features/prefs/routes';
import { publishingRoutes } from './features/publishing/routes';
import { qualificationRoutes } from './features/qualifications/routes';
import { reportRoutes } from './features/reports/routes';
import { rosterImportRoutes } from './features/rosterImport/routes';
import { scheduleRoutes } from './features/schedule/routes';
import { sessionRoutes } from './features/sessions/routes';
import { shiftRoutes } from './features/shifts/routes';
import { spotRoutes } from './features/spots/routes';
import { staffingRoutes } from './features/staffing/routes';
import { stationRoutes } from './features/stations/routes';
import { templateRoutes } from './features/templates/routes';
import { timeAwayRoutes } from './features/timeAway/routes';
import { trackerRoutes } from './features/tracker/routes';
import { tradeRoutes } from './features/trades/routes';
import type { Route } from './http/route';

export const routes: Route[] = [
  ...scheduleRoutes,
  ...spotRoutes,
  ...tradeRoutes,
  ...dutyRoutes,
  ...alertRoutes,
  ...helpRoutes,
  ...prefsRoutes,
  ...timeAwayRoutes,
  ...calendarRoutes,
  ...staffingRoutes,
  ...coverRoutes,
  ...sessionRoutes,
  ...departmentRoutes,
  ...stationRoutes,
  ...authRoutes,
  ...webAuthRoutes,
  ...invitationRoutes,
  ...memberRoutes,
  ...rosterImportRoutes,
  ...qualificationRoutes,
  ...trackerRoutes,
  ...shiftRoutes,
  ...templateRoutes,
  ...patternRoutes,
  ...publishingRoutes,
  ...reportRoutes,
  ...healthRoutes,
  openApiRoute(() => routes),
];
