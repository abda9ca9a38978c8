import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { type Refusal, refusalSchema, UNREACHABLE } from '@rigseat/domain';
import { WEBSITE_HEADER } from '@rigseat/domain/admin';

export type Api = AxiosInstance;

/** How every call fails. Its message is fit to show. */
export class CallFailed extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

export function refusalCodeOf(error: unknown): string | undefined {
  return error instanceof CallFailed ? error.refusal.code : undefined;
}

async function fail({ response }: AxiosError): Promise<never> {
  // A download's refusal arrives as a file.
  const isFile = response?.data instanceof Blob && response.data.type === 'application/json';
  const body: unknown = isFile ? JSON.parse(await (response.data as Blob).text()) : response?.data;
  throw new CallFailed(refusalSchema.safeParse(body).data ?? UNREACHABLE);
}

/** The session is a cookie that scripts cannot read, so there is no token to hand in. */
export function createApi(departmentId?: string): Api {
  const api = axios.create({
    timeout: 120_000,
    headers: { [WEBSITE_HEADER]: '1', 'X-Department-Id': departmentId },
  });
  api.interceptors.response.use(undefined, fail);
  return api;
}
