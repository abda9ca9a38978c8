import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchReport } from '@/data/services/duty';
import type { ShiftReport } from '@rigseat/domain';

export function useFiledReport(spotId: string): UseQueryResult<ShiftReport> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.report(spotId), queryFn: () => fetchReport(api, spotId) });
}
