import type {
  CertificationsBody,
  Invited,
  Member,
  MemberBody,
  MemberChanges,
  MemberList,
  RemovalPreview,
} from '@rigseat/domain/admin';

import type { Api } from '../client';

export async function fetchMembers(api: Api): Promise<Member[]> {
  return (await api.get<MemberList>('/members')).data.members;
}

export async function addMember(api: Api, body: MemberBody): Promise<Member> {
  return (await api.post<Member>('/members', body)).data;
}

export async function changeMember(api: Api, id: string, changes: MemberChanges): Promise<Member> {
  return (await api.patch<Member>(`/members/${id}`, changes)).data;
}

export async function saveCertifications(
  api: Api,
  id: string,
  body: CertificationsBody,
): Promise<void> {
  await api.put(`/members/${id}/certifications`, body);
}

export async function previewRemoval(api: Api, id: string): Promise<RemovalPreview> {
  return (await api.get<RemovalPreview>(`/members/${id}/removal`)).data;
}

export async function removeMember(api: Api, id: string): Promise<void> {
  await api.delete(`/members/${id}`);
}

export async function inviteMember(api: Api, id: string): Promise<Member> {
  return (await api.post<Member>(`/members/${id}/invite`)).data;
}

export async function inviteMembers(api: Api, memberIds: string[]): Promise<Invited> {
  return (await api.post<Invited>('/invitations', { memberIds })).data;
}
