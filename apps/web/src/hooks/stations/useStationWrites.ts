import { addStation, removeStation, renameStation } from '@/data/services/stations';
import type { Station } from '@rigseat/domain';
import type { StationBody } from '@rigseat/domain/admin';

import { useWrite, type Write } from '../useWrite';

/** Without an id it adds a station. */
export function useSaveStation(id?: string): Write<StationBody, Station> {
  return useWrite({
    send: (api, body: StationBody) => (id ? renameStation(api, id, body) : addStation(api, body)),
    success: ({ name }) => `${name} saved`,
  });
}

export function useRemoveStation(): Write<string> {
  return useWrite({ send: removeStation, success: 'Station removed' });
}
