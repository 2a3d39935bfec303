import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Transform } from 'node:stream';
import { onTestFinished } from 'vitest';

/** The text of the statement, and also of PostgreSQL's confirmation of it. */
const COMMIT_MESSAGE = 'COMMIT\0';

export type CommitPhase = 'statement' | 'confirmation';

/** Forwards connections to the test's database, and can fail as a network does. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  const proxy = {
    databaseUrl: '',
    isRefusing: false,
    refusalCount: 0,
    /** Makes transactions hang just before their commit, or just after it. */
    droppedCommitPhase: null as CommitPhase | null,
    droppedCommitCount: 0,
    closeConnections: () => sockets.splice(0).forEach((socket) => socket.destroy()),
    stopForwarding: () => sockets.forEach((socket) => socket.unpipe()),
  };

  function createCommitFilter(phase: CommitPhase): Transform {
    return new Transform({
      transform(chunk: Buffer, _encoding, callback) {
        const isDropped = proxy.droppedCommitPhase === phase && chunk.includes(COMMIT_MESSAGE);
        if (isDropped) proxy.droppedCommitCount += 1;
        callback(null, isDropped ? undefined : chunk);
      },
    });
  }

  const tcpServer = createServer({ noDelay: true }, (client) => {
    if (proxy.isRefusing) {
      proxy.refusalCount += 1;
      client.destroy();
      return;
    }
    const upstream = connect({ ...target, noDelay: true });
    sockets.push(client, upstream);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(createCommitFilter('statement')).pipe(upstream);
    upstream.pipe(createCommitFilter('confirmation')).pipe(client);
  });
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.closeConnections();
    tcpServer.close();
  });

  url.host = `127.0.0.1:${(tcpServer.address() as AddressInfo).port}`;
  proxy.databaseUrl = url.href;
  return proxy;
}
