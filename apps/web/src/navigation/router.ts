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

const officerPages: RouteObject[] = [];

const adminPages: RouteObject[] = [];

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
