import { createContext, use } from 'react';

import { type Api, createApi } from '@/data/client';

export const ApiContext = createContext(createApi());

export function useApi(): Api {
  return use(ApiContext);
}
