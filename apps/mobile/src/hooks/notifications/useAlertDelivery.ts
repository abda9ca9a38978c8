import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { startBackgroundSync, stopNotifying } from '@/initializers/syncInBackground';
import { useStoreSelector } from '@/store';
import { showAlert } from '@/utils/notifications/notifier';

import { useEndSession } from '../session/useEndSession';
import { useReportError } from '../useReportError';

/** Keeps the gateway and the background fetch running for as long as someone is signed in. */
export function useAlertDelivery(): void {
  const services = useServices();
  const token = useStoreSelector((state) => state.session.token);
  const endSession = useEndSession();
  const report = useReportError();

  useEffect(() => {
    if (!token) {
      stopNotifying(services).catch(report);
      return;
    }

    const { pushGateway } = services;
    const stopListening = pushGateway.onMessage((message) => {
      if (message.kind === 'alert') showAlert(services, message.notice).catch(report);
      if (message.kind === 'signedOut') endSession().catch(report);
    });
    pushGateway.register(token).catch(report);
    startBackgroundSync(services).catch(report);

    return () => {
      stopListening();
      pushGateway.unregister(token).catch(report);
    };
  }, [endSession, report, services, token]);
}
