import type { ReactNode } from 'react';

import { PageTabs } from '@/components/molecules';

import type { Days } from './periods';

type Props = { days?: Days };

/** The days carry over from one report to the next. Certifications looks ahead, so it keeps its own. */
export function ReportTabs({ days }: Props): ReactNode {
  const search = new URLSearchParams(days).toString();
  const tabs = [
    { label: 'Hours', to: { pathname: '/reports', search } },
    { label: 'Coverage', to: { pathname: '/reports/coverage', search } },
    { label: 'Shift reports', to: { pathname: '/reports/shift-reports', search } },
    { label: 'Missed clock-ins', to: { pathname: '/reports/missed-clock-ins', search } },
    { label: 'Trades', to: { pathname: '/reports/trades', search } },
    { label: 'Certifications', to: '/reports/certifications' },
    { label: 'History', to: { pathname: '/reports/history', search } },
  ];
  return <PageTabs label="Reports" tabs={tabs} />;
}
