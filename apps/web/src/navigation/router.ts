import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';

import { CrashPage } from '@/pages/Errors/CrashPage';
import { NotFoundPage } from '@/pages/Errors/NotFoundPage';

import { AdminOnly } from './AdminOnly';
import { Home } from './Home';
import { SignedInOnly } from './SignedInOnly';

/** A page's code is fetched when it is first opened. */
function page(path: string, load: () => Promise<ComponentType>): RouteObject {
  return { path, lazy: { Component: load } };
}

const accountPages: RouteObject[] = [
  page('sign-in', async () => (await import('@/pages/Account/SignInPage')).SignInPage),
  page('invitation', async () => (await import('@/pages/Account/InvitationPage')).InvitationPage),
  page(
    'forgot-password',
    async () => (await import('@/pages/Account/ForgotPasswordPage')).ForgotPasswordPage,
  ),
  page(
    'reset-password',
    async () => (await import('@/pages/Account/ResetPasswordPage')).ResetPasswordPage,
  ),
];

const officerPages: RouteObject[] = [
  page(
    'schedule/:monthOrDate?',
    async () => (await import('@/pages/Schedule/SchedulePage')).SchedulePage,
  ),
  page('templates', async () => (await import('@/pages/Templates/TemplatesPage')).TemplatesPage),
  page('patterns', async () => (await import('@/pages/Patterns/PatternsPage')).PatternsPage),
  page('patterns/:id', async () => (await import('@/pages/Patterns/PatternPage')).PatternPage),
  page('roster', async () => (await import('@/pages/Roster/RosterPage')).RosterPage),
  page('reports', async () => (await import('@/pages/Reports/HoursPage')).HoursPage),
  page('reports/coverage', async () => (await import('@/pages/Reports/CoveragePage')).CoveragePage),
  page(
    'reports/shift-reports',
    async () => (await import('@/pages/Reports/ShiftReportsPage')).ShiftReportsPage,
  ),
  page(
    'reports/missed-clock-ins',
    async () => (await import('@/pages/Reports/MissedClockInsPage')).MissedClockInsPage,
  ),
  page('reports/trades', async () => (await import('@/pages/Reports/TradesPage')).TradesPage),
  page(
    'reports/certifications',
    async () => (await import('@/pages/Reports/CertificationsPage')).CertificationsPage,
  ),
  page('reports/history', async () => (await import('@/pages/Reports/HistoryPage')).HistoryPage),
];

const adminPages: RouteObject[] = [
  page('patterns/new', async () => (await import('@/pages/Patterns/PatternPage')).NewPatternPage),
  page('publish', async () => (await import('@/pages/Publish/PublishPage')).PublishPage),
  page(
    'publish/:id',
    async () => (await import('@/pages/Publish/PublicationPage')).PublicationPage,
  ),
  page('checklist', async () => (await import('@/pages/Checklist/ChecklistPage')).ChecklistPage),
  page('import', async () => (await import('@/pages/Import/ImportPage')).ImportPage),
  page('settings', async () => (await import('@/pages/Settings/SettingsPage')).SettingsPage),
  page('stations', async () => (await import('@/pages/Stations/StationsPage')).StationsPage),
  page(
    'qualifications',
    async () => (await import('@/pages/Qualifications/QualificationsPage')).QualificationsPage,
  ),
  page('tracker', async () => (await import('@/pages/Tracker/TrackerPage')).TrackerPage),
];

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      HydrateFallback: () => null,
      children: [
        ...accountPages,
        {
          Component: SignedInOnly,
          children: [
            { index: true, Component: Home },
            ...officerPages,
            { Component: AdminOnly, children: adminPages },
            { path: '*', Component: NotFoundPage },
          ],
        },
      ],
    },
  ],
  { basename: '/web/' },
);
