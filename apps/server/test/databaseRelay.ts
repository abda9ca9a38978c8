import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import pg from 'pg';

export type DatabaseRelay = {
  url: string;
  /** Closes every connection and refuses new ones, as a database that was stopped does. */
  refuse(): void;
  /** Lets nothing through and closes nothing, as a broken network does. */
  goSilent(): void;
  /** Lets new connections through. Those that went silent stay so, as after a failover. */
  restore(): Promise<void>;
};

/** Stands before PostgreSQL on loopback, so that it can be taken from one server and nobody else. */
export async function startDatabaseRelay(databaseUrl: string): Promise<DatabaseRelay> {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const callers = new Set<Socket>();
  const backends = new Set<Socket>();
  let isSilent = false;

  function track(sockets: Set<Socket>, socket: Socket): Socket {
    sockets.add(socket);
    return socket
      .setNoDelay()
      .on('error', () => socket.destroy())
      .on('close', () => sockets.delete(socket));
  }

  const relay = createServer((caller) => {
    track(callers, caller);
    if (isSilent) return;
    const backend = track(backends, connect(target));
    caller.pipe(backend).pipe(caller);
    // A pipe passes an orderly end on, but not a reset.
    caller.on('error', () => isSilent || backend.destroy());
    backend.on('error', () => isSilent || caller.destroy());
  });
  const listen = (on: number) => once(relay.listen(on, '127.0.0.1'), 'listening');
  await listen(0);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    refuse() {
      relay.close();
      for (const socket of [...callers, ...backends]) socket.destroy();
    },
    goSilent() {
      isSilent = true;
      for (const socket of [...callers, ...backends]) socket.unpipe();
    },
    async restore() {
      for (const backend of backends) backend.destroy();
      isSilent = false;
      if (!relay.listening) await listen(Number(url.port));
    },
  };
}
