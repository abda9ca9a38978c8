import axios, { type AxiosInstance, type AxiosResponse, isAxiosError, isCancel } from 'axios';

import type { CrashReporter } from '@/services/types';
import { reportFailedCall } from '@/utils/crashReports';
import { refusalSchema } from '@rigseat/domain';

import { Refused, Unreachable } from './errors';

const LONGEST_WAIT_MS = 10_000;

export type Api = AxiosInstance;

type Options = {
  serverUrl: string;
  crashReporter: CrashReporter;
  token?: string | null;
  departmentId?: string | null;
  /** Called for each answer of our server, a refusal included, with the time on its clock. */
  onAnswer?: (serverTimeMs: number) => void;
  onFailure?: (error: Refused | Unreachable) => void;
};

function toFailure(response: AxiosResponse | undefined): Refused | Unreachable {
  // A proxy's error page, or a server without its database, is as good as no answer.
  const refusal = refusalSchema.safeParse(response?.data);
  if (!response || !refusal.success || response.status === 503) return new Unreachable();
  return new Refused(response.status, refusal.data);
}

/** Its calls fail with `Refused` or `Unreachable`, neither of which holds the token or the request. */
export function createApi({
  serverUrl,
  crashReporter,
  token,
  departmentId,
  onAnswer,
  onFailure,
}: Options): Api {
  const api = axios.create({
    baseURL: serverUrl,
    timeout: LONGEST_WAIT_MS,
    headers: { Authorization: token && `Bearer ${token}`, 'X-Department-Id': departmentId },
  });

  function noteAnswer(response: AxiosResponse): AxiosResponse {
    onAnswer?.(Date.parse(String(response.headers.date)));
    return response;
  }

  api.interceptors.response.use(noteAnswer, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const { response } = error;
    if (isCancel(error)) throw error;

    if (response && response.status >= 500) {
      const { method = '', url = '' } = response.config;
      reportFailedCall(crashReporter, { method, url, status: response.status });
    }

    const failure = toFailure(response);
    if (response && failure instanceof Refused) noteAnswer(response);
    onFailure?.(failure);
    throw failure;
  });

  return api;
}
