/** Records the tokens that are registered, and replays a message as if the server had sent it. */
export function createFakePushGateway() {
  const handlers = new Set();
  const registered = new Set();

  return {
    registered,
    replay: (message) => handlers.forEach((handler) => handler(message)),

    register: async (token) => void registered.add(token),
    unregister: async (token) => void registered.delete(token),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
