import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { signOut } from '@/data/services/account';

import type { Write } from '../useWrite';

export function useSignOut(): Write<void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => signOut(api),
    // A fresh load leaves nothing of the department in a shared computer's memory.
    onSuccess: () => window.location.replace('/web/sign-in'),
  });
}
