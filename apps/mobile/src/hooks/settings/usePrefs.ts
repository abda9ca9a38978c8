import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchPrefs, savePrefs } from '@/data/services/settings';
import type { Prefs } from '@rigseat/domain';

type PrefsEditor = {
  query: UseQueryResult<Prefs>;
  prefs: Prefs | undefined;
  save: (prefs: Prefs) => void;
  error: Error | null;
};

/** A switch moves at once, and moves back if the save fails. */
export function usePrefs(): PrefsEditor {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: queryKeys.prefs, queryFn: () => fetchPrefs(api) });
  const [unsaved, setUnsaved] = useState<Prefs | null>(null);
  const { mutate, error } = useMutation({
    // Saves in one scope go in turn, so that quick taps cannot overtake each other.
    scope: { id: 'prefs' },
    mutationFn: (prefs: Prefs) => savePrefs(api, prefs),
    onSuccess: (prefs) => queryClient.setQueryData(queryKeys.prefs, prefs),
  });

  function save(prefs: Prefs): void {
    setUnsaved(prefs);
    // This runs for the latest save only.
    mutate(prefs, { onSettled: () => setUnsaved(null) });
  }

  return { query, prefs: unsaved ?? query.data, save, error };
}
