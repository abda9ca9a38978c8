import type { Corrections, Imported, RosterPreview } from '@rigseat/domain/admin';

import type { Api } from '../client';

/** The bytes are kept, so that what is imported is what was previewed, even if the file is edited. */
export type Upload = { id: string; name: string; bytes: ArrayBuffer };

export type ImportRequest = { upload: Upload; corrections: Corrections; fingerprint?: string };

async function sendFile<Answer>(api: Api, path: string, request: ImportRequest): Promise<Answer> {
  const { upload, corrections, fingerprint } = request;
  const { data } = await api.post<Answer>(path, upload.bytes, {
    headers: { 'Content-Type': 'application/octet-stream' },
    params: { corrections: JSON.stringify(corrections), fingerprint },
  });
  return data;
}

export function previewRoster(api: Api, request: ImportRequest): Promise<RosterPreview> {
  return sendFile(api, '/roster/preview', request);
}

export function importRoster(api: Api, request: ImportRequest): Promise<Imported> {
  return sendFile(api, '/roster/import', request);
}
