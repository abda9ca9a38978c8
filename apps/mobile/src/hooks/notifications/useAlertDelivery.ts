import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { startBackgroundSync, stopNotifying } from '@/initializers/syncInBackground';
import { useStoreSelector, useWholeStore } from '@/store';
import { showAlert } from '@/utils/notifications/notifier';

import { useEndSession } from '../session/useEndSession';
import { useRecordError } from '../useRecordError';

/** Keeps the gateway and the background fetch running for as long as someone is signed in. */
export function useAlertDelivery(): void {
  const services = useServices();
  const store = useWholeStore();
  const token = useStoreSelector((state) => state.session.token);
  const endSession = useEndSession();
  const recordError = useRecordError();

  useEffect(() => {
    if (!token) {
      stopNotifying(services).catch(recordError);
      return;
    }

    const { pushGateway } = services;
    const stopListening = pushGateway.onMessage((message) => {
      if (message.kind === 'alert') showAlert(services, message.notice).catch(recordError);
      if (message.kind === 'signedOut') endSession().catch(recordError);
    });
    pushGateway.register(token).catch(recordError);
    startBackgroundSync(services, store).catch(recordError);

    return () => {
      stopListening();
      pushGateway.unregister(token).catch(recordError);
    };
  }, [endSession, recordError, services, store, token]);
}
