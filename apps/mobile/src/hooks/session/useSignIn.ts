import { useServices } from '@/context/ServicesContext';
import { createApi } from '@/data/client';
import { fetchMe, sendCode, sendPassword } from '@/data/services/auth';
import { useStoreDispatch } from '@/store';
import { signedIn } from '@/store/slices/session';
import type { CodeBody, LoginAnswer, LoginBody } from '@rigseat/domain';

import { type Request, useRequest } from '../useRequest';

function useStartSession(): (token: string) => Promise<void> {
  const { serverUrl, crashReporter, tokenStore } = useServices();
  const dispatch = useStoreDispatch();

  return async (token) => {
    const account = await fetchMe(createApi({ serverUrl, crashReporter, token }));
    await tokenStore.save(token);
    dispatch(signedIn({ token, account }));
  };
}

export function usePasswordStep(): Request<LoginBody, LoginAnswer> {
  const startSession = useStartSession();

  return useRequest(async (api, body: LoginBody) => {
    const answer = await sendPassword(api, body);
    if (answer.status === 'signed_in') await startSession(answer.token);
    return answer;
  });
}

export function useCodeStep(): Request<CodeBody, void> {
  const startSession = useStartSession();

  return useRequest(async (api, body: CodeBody) => {
    const { token } = await sendCode(api, body);
    await startSession(token);
  });
}
