import { queryKeys } from '@/data/queryKeys';
import {
  addTemplate,
  changeTemplate,
  fetchTemplates,
  removeTemplate,
} from '@/data/services/templates';
import type { Template, TemplateBody } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export function useTemplates(): Read<Template[]> {
  return useRead({ queryKey: queryKeys.templates, read: fetchTemplates });
}

/** Without an id it adds a template. */
export function useSaveTemplate(id?: string): Write<TemplateBody, Template> {
  return useWrite({
    send: (api, body: TemplateBody) =>
      id ? changeTemplate(api, id, body) : addTemplate(api, body),
    success: ({ name }) => `${name} saved`,
  });
}

export function useRemoveTemplate(): Write<string> {
  return useWrite({ send: removeTemplate, success: 'Template deleted' });
}
