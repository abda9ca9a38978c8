import { keepPreviousData } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';
import { type ImportRequest, importRoster, previewRoster } from '@/data/services/rosterImport';
import type { Imported, RosterPreview } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export function useRosterPreview(request: ImportRequest, enabled: boolean): Read<RosterPreview> {
  return useRead({
    queryKey: queryKeys.rosterPreview(request.upload.id, request.corrections),
    read: (api) => previewRoster(api, request),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
    // What the admin has looked over must not change behind their back.
    refetchOnWindowFocus: false,
  });
}

export function useImportRoster(): Write<ImportRequest, Imported> {
  return useWrite({ send: importRoster });
}
