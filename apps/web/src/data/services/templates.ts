import type { Template, TemplateBody, TemplateList } from '@rigseat/domain/admin';

import type { Api } from '../client';

export async function fetchTemplates(api: Api): Promise<Template[]> {
  return (await api.get<TemplateList>('/templates')).data.templates;
}

export async function addTemplate(api: Api, body: TemplateBody): Promise<Template> {
  return (await api.post<Template>('/templates', body)).data;
}

export async function changeTemplate(api: Api, id: string, body: TemplateBody): Promise<Template> {
  return (await api.put<Template>(`/templates/${id}`, body)).data;
}

export async function removeTemplate(api: Api, id: string): Promise<void> {
  await api.delete(`/templates/${id}`);
}
