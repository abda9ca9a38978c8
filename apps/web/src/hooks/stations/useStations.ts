import { queryKeys } from '@/data/queryKeys';
import { fetchStations } from '@/data/services/stations';
import type { Station } from '@rigseat/domain';

import { type Read, useRead } from '../useRead';

export function useStations(): Read<Station[]> {
  return useRead({ queryKey: queryKeys.stations, read: fetchStations });
}
