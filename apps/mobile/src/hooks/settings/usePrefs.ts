import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchPrefs, savePrefs } from '@/data/services/settings';
import type { Prefs } from '@rigseat/domain';

export function usePrefs(): UseQueryResult<Prefs> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.prefs, queryFn: () => fetchPrefs(api) });
}

type PrefsEditor = { prefs: Prefs; change: (changes: Partial<Prefs>) => void; error: Error | null };

/** A switch moves at once, and moves back if the save fails. */
export function usePrefsEditor(saved: Prefs): PrefsEditor {
  const api = useApi();
  const queryClient = useQueryClient();
  const [unsaved, setUnsaved] = useState<Prefs | null>(null);
  const { mutate, error } = useMutation({
    // Saves in one scope go in turn, so that quick taps cannot overtake each other.
    scope: { id: 'prefs' },
    mutationFn: (prefs: Prefs) => savePrefs(api, prefs),
    onSuccess: (prefs) => queryClient.setQueryData(queryKeys.prefs, prefs),
  });
  const prefs = unsaved ?? saved;

  function change(changes: Partial<Prefs>): void {
    const changed = { ...prefs, ...changes };
    setUnsaved(changed);
    mutate(changed, { onSettled: () => setUnsaved(null) });
  }

  return { prefs, change, error };
}
