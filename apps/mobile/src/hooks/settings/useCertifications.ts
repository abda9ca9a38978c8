import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchCertifications } from '@/data/services/settings';
import type { MyCertifications } from '@rigseat/domain';

export function useCertifications(): UseQueryResult<MyCertifications> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.certifications, queryFn: () => fetchCertifications(api) });
}
