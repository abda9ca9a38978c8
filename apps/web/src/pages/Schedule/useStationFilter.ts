import { useSearchParams } from 'react-router';

type StationFilter = { station: string | undefined; chooseStation: (name: string | null) => void };

/** The station is kept in the address, so that it lasts from month to day and in a bookmark. */
export function useStationFilter(): StationFilter {
  const [search, setSearch] = useSearchParams();
  return {
    station: search.get('station') || undefined,
    chooseStation: (station) => setSearch(station ? { station } : {}, { replace: true }),
  };
}
