import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';

async function passOn(serverUrl, { method, url, headers }, body) {
  const options = { method, headers: { ...headers, connection: 'close' }, agent: false };
  const [answer] = await once(forward(serverUrl + url, options).end(body), 'response');
  return { status: answer.statusCode, headers: answer.headers, body: await buffer(answer) };
}

/** One phone's line to the server: a relay that a test can cut or hold, and the system's word on it. */
export async function createNetwork(serverUrl) {
  const listeners = new Set();
  const requests = [];
  const answers = [];
  const answersToLose = new Map();
  const callsToFail = new Set();
  let isConnected = true;
  let reachesServer = true;
  let hold = null;

  const relay = createServer(async (request, response) => {
    const call = `${request.method} ${request.url}`;
    requests.push(call);
    // A call that the app cancels has no body to read.
    const body = await buffer(request).catch(() => null);
    if (hold?.pattern.test(call)) await hold.released;
    if (!body || !reachesServer) return response.destroy();
    if (callsToFail.delete(call)) return response.writeHead(502).end();

    const answered = passOn(serverUrl, request, body);
    answers.push(answered);
    const answer = await answered;
    answersToLose.get(call)?.();
    if (answersToLose.delete(call)) return response.destroy();
    response.writeHead(answer.status, answer.headers).end(answer.body);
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
    /** Calls work again, but the app is not told, as when it is suspended. */
    regainServer: () => (reachesServer = true),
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
    /** Waits for the calls that reached the server, so that none of them runs into the next test. */
    async close() {
      reachesServer = false;
      relay.close();
      relay.closeAllConnections();
      await Promise.all(answers);
    },
  };
}
