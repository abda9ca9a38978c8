import type { Connectivity, Storage } from '@/services/types';

export const browserStorage: Storage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const report = () => listener(navigator.onLine);
    const subscription = new AbortController();
    addEventListener('online', report, { signal: subscription.signal });
    addEventListener('offline', report, { signal: subscription.signal });
    report();
    return () => subscription.abort();
  },
};
