import { io } from 'socket.io-client';

import type { PushMessage } from '@rigseat/domain';
import { PUSH_EVENT, pushMessageSchema } from '@rigseat/domain';

import type { PushGateway, Unsubscribe } from './types';

type Handler = (message: PushMessage) => void;

const RETRY_AFTER_REFUSAL_MS = 30_000;

export function createSocketPushGateway(serverUrl: string): PushGateway {
  const handlers = new Set<Handler>();
  let line: { token: string; close: Unsubscribe } | undefined;

  const deliver: Handler = (message) => handlers.forEach((handler) => handler(message));

  return {
    async register(token) {
      line?.close();
      line = { token, close: openLine(serverUrl, token, deliver) };
    },

    async unregister(token) {
      if (line?.token !== token) return;
      line.close();
      line = undefined;
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

function openLine(serverUrl: string, token: string, deliver: Handler): Unsubscribe {
  // Long polling would need each phone to stay with one server process.
  const socket = io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  let retry: ReturnType<typeof setTimeout> | undefined;

  // socket.io redials a broken line, but not one that the server refused or hung up.
  function redialLater(): void {
    if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS);
  }

  socket.on('connect_error', redialLater);
  socket.on('disconnect', redialLater);
  socket.on(PUSH_EVENT, (payload: unknown) => {
    // A newer server may send kinds that this version of the app does not know.
    const message = pushMessageSchema.safeParse(payload);
    if (message.success) deliver(message.data);
  });

  return () => {
    clearTimeout(retry);
    socket.off().disconnect();
  };
}
