import { useSearchParams } from 'react-router';

import { type ReportFilter, type ReportQuery, reportQuerySchema } from '@rigseat/domain/admin';

export type ChangeQuery = (changes: Partial<ReportQuery>) => void;

/** Kept in the address, so that a report can be reloaded and sent on. A new filter starts at page 1. */
export function useReportQuery(defaults: ReportFilter): [ReportQuery, ChangeQuery] {
  const [params, setParams] = useSearchParams();
  const query = reportQuerySchema.safeParse(Object.fromEntries(params)).data ?? {
    ...defaults,
    page: 1,
  };

  function change(changes: Partial<ReportQuery>): void {
    const next = new URLSearchParams();
    for (const [name, value] of Object.entries({ ...query, page: undefined, ...changes })) {
      if (value) next.set(name, String(value));
    }
    setParams(next, { replace: true, preventScrollReset: true });
  }

  return [query, change];
}
