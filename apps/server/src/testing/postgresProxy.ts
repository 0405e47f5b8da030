import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Stands between a server and the test database. A silent connection passes nothing, nor its end. */
export async function startPostgresProxy(database: string) {
  const url = new URL(database);
  const target = { host: url.hostname, port: Number(url.port) };
  const links: { sockets: Socket[]; isSilent: boolean }[] = [];
  let onCommit: (() => void) | undefined;
  const proxy = createServer((client) => {
    const upstream = connect(target);
    const link = { sockets: [client, upstream], isSilent: false };
    links.push(link);
    client.on('data', (chunk) => {
      if (!onCommit || !chunk.includes('COMMIT')) return;
      link.isSilent = true;
      onCommit();
      onCommit = undefined;
    });
    for (const [from, to] of [link.sockets, link.sockets.toReversed()]) {
      from.on('data', (chunk) => link.isSilent || to.write(chunk));
      from.on('error', () => {}).on('close', () => link.isSilent || to.destroy());
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const socket of links.flatMap(({ sockets }) => sockets)) socket.destroy();
  });
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    database: url.href,
    silenceNextCommit: () => new Promise<void>((resolve) => (onCommit = resolve)),
    /** As in a failover: the open connections go silent, and new ones work. */
    silenceAll: () => links.forEach((link) => (link.isSilent = true)),
  };
}
