import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { useServices } from '@/context/ServicesContext';
import type { Store } from '@/store';
import { tokenRead } from '@/store/slices/session';

type Props = { store: Store; children: ReactNode };

/** Draws nothing until it knows who is signed in, so that Sign-in never flashes past. */
export function StoreProvider({ store, children }: Props): ReactNode {
  const { tokenStore } = useServices();

  async function readToken(): Promise<void> {
    store.dispatch(tokenRead(await tokenStore.read()));
  }

  return (
    <Provider store={store}>
      <PersistGate onBeforeLift={readToken} persistor={store.persistor}>
        {children}
      </PersistGate>
    </Provider>
  );
}
