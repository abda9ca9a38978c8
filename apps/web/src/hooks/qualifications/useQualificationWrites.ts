import {
  addQualification,
  changeQualification,
  removeQualification,
} from '@/data/services/qualifications';
import type { Qualification } from '@rigseat/domain';
import type { QualificationBody } from '@rigseat/domain/admin';

import { useWrite, type Write } from '../useWrite';

/** Without a key it adds a qualification. */
export function useSaveQualification(key?: string): Write<QualificationBody, Qualification> {
  return useWrite({
    send: (api, body: QualificationBody) =>
      key ? changeQualification(api, key, body) : addQualification(api, body),
    success: ({ name }) => `${name} saved`,
  });
}

export function useRemoveQualification(): Write<string> {
  return useWrite({ send: removeQualification, success: 'Qualification removed' });
}
