import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

/** One phone's line to the server: a relay that a test can cut or hold, and the system's word on it. */
export async function createNetwork(serverUrl) {
  const listeners = new Set();
  const requests = [];
  const answersToLose = new Map();
  const callsToFail = new Set();
  let isConnected = true;
  let reachesServer = true;
  let hold = null;

  const relay = createServer(async (request, response) => {
    const call = `${request.method} ${request.url}`;
    requests.push(call);
    if (hold?.pattern.test(call)) await hold.released;
    if (!reachesServer) return response.destroy();
    if (callsToFail.delete(call)) return response.writeHead(502).end();

    const { method } = request;
    const headers = { ...request.headers, connection: 'close' };
    const onward = forward(serverUrl + request.url, { method, headers, agent: false }, (answer) => {
      answersToLose.get(call)?.();
      if (answersToLose.delete(call)) return response.destroy();
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    });
    onward.on('error', () => response.destroy());
    response.on('close', () => onward.destroy());
    request.pipe(onward);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function setConnected(connected) {
    isConnected = connected;
    reachesServer = connected;
    listeners.forEach((listener) => listener(connected));
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    /** Each call that the phone has tried, such as "GET /months/2027-06". */
    requests,
    connectivity: {
      subscribe(listener) {
        listeners.add(listener);
        listener(isConnected);
        return () => listeners.delete(listener);
      },
    },
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    /** Calls fail although the phone still shows a signal. */
    loseServer: () => (reachesServer = false),
    /** The server acts on the next such call, but the phone never hears back. Resolves then. */
    loseNextAnswer: (call) => new Promise((resolve) => answersToLose.set(call, resolve)),
    /** The next such call gets a 502, as from a proxy whose server has died. */
    failNext: (call) => callsToFail.add(call),
    /** Keeps matching calls waiting until the returned function is called. */
    hold(pattern = /./) {
      let release;
      hold = { pattern, released: new Promise((resolve) => (release = resolve)) };
      return release;
    },
    close() {
      relay.close();
      relay.closeAllConnections();
    },
  };
}
