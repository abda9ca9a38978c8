import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { useDepartment } from '@/context/DepartmentContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchStations } from '@/data/services/department';
import { useStoreDispatch, useStoreSelector } from '@/store';
import { stationChosen } from '@/store/slices/preferences';

const FEW_STATIONS = 3;

export type StationFilter = {
  stations: string[];
  /** Null shows all stations. */
  station: string | null;
  /**
   * The station to ask the server for, or undefined until that is known. A few stations
   * are fetched together, so that switching between them is instant and works offline.
   */
  fetchedStation: string | null | undefined;
  /** Too many to fetch together unasked. */
  hasMany: boolean;
  /** All of many stations run to megabytes a month. */
  isHeavy: boolean;
  choose: (station: string | null) => void;
};

export function useStationFilter(): StationFilter {
  const api = useApi();
  const queryClient = useQueryClient();
  const dispatch = useStoreDispatch();
  const departmentId = useDepartment().id;
  const remembered = useStoreSelector(
    (state) => state.preferences.stationByDepartment[departmentId],
  );
  const { data, isFetched } = useQuery({
    queryKey: queryKeys.stations,
    queryFn: () => fetchStations(api),
  });

  const stations = data?.stations.map(({ name }) => name) ?? [];
  const hasMany = stations.length > FEW_STATIONS;
  const atFirst = (hasMany && stations[0]) || null;
  const station =
    remembered === null ? null : (stations.find((name) => name === remembered) ?? atFirst);
  const fetchedStation = hasMany ? station : null;

  return {
    stations,
    station,
    fetchedStation: data || isFetched ? fetchedStation : undefined,
    hasMany,
    isHeavy: hasMany && station === null,
    choose(chosen) {
      dispatch(stationChosen({ departmentId, station: chosen }));
      // The phone saves a month as last fetched, which must be for this station.
      void queryClient.invalidateQueries({ queryKey: queryKeys.months, refetchType: 'none' });
    },
  };
}
