import { queryKeys } from '@/data/queryKeys';
import {
  addPattern,
  changePattern,
  fetchCrewChoices,
  fetchPatterns,
  removePattern,
} from '@/data/services/patterns';
import { fetchStations } from '@/data/services/stations';
import { fetchTemplates } from '@/data/services/templates';
import type { Station } from '@rigseat/domain';
import type { CrewChoice, Pattern, PatternBody, Template } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export type FullPattern = Pattern & { template: Template };

/** The patterns in the order of their stations, and what a pattern can be made from. */
export type Planning = { patterns: FullPattern[]; templates: Template[]; stations: Station[] };

export function usePlanning(): Read<Planning> {
  return useRead({
    queryKey: queryKeys.planning,
    async read(api) {
      const [saved, templates, stations] = await Promise.all([
        fetchPatterns(api),
        fetchTemplates(api),
        fetchStations(api),
      ]);
      const full = templates.flatMap((template) =>
        saved
          .filter(({ templateId }) => templateId === template.id)
          .map((pattern) => ({ ...pattern, template })),
      );
      const patterns = stations.flatMap(({ id }) =>
        full.filter(({ stationId }) => stationId === id),
      );
      return { patterns, templates, stations };
    },
  });
}

export function useCrewChoices(): Read<CrewChoice[]> {
  return useRead({ queryKey: queryKeys.crewChoices, read: fetchCrewChoices });
}

/** Without an id it adds a pattern. */
export function useSavePattern(id?: string): Write<PatternBody, Pattern> {
  return useWrite({
    send: (api, body: PatternBody) => (id ? changePattern(api, id, body) : addPattern(api, body)),
    success: 'Pattern saved',
  });
}

export function useRemovePattern(): Write<string> {
  return useWrite({ send: removePattern, success: 'Pattern deleted' });
}
