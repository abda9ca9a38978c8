import { type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { useServices } from '@/context/ServicesContext';
import { openStore } from '@/store';
import { tokenRead } from '@/store/slices/session';

type Props = { children: ReactNode };

/** Draws nothing until it knows who is signed in, so that Sign-in never flashes past. */
export function StoreProvider({ children }: Props): ReactNode {
  const { storage, tokenStore } = useServices();
  const [{ store, persistor }] = useState(() => openStore(storage));

  async function readToken(): Promise<void> {
    store.dispatch(tokenRead(await tokenStore.read()));
  }

  return (
    <Provider store={store}>
      <PersistGate onBeforeLift={readToken} persistor={persistor}>
        {children}
      </PersistGate>
    </Provider>
  );
}
