import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';

/** What the wire does with one call. A number answers with that status in the server's place. */
export type Fate = 'pass' | 'drop' | 'hang' | 'loseAnswer' | 'serverFault' | number;

export interface Call {
  method: string;
  path: string;
  token: string | undefined;
}

/** The network between the phone and the server, which a test can watch and break. */
export async function startWire(target: string) {
  const wire = {
    url: '',
    calls: [] as Call[],
    fate: (_call: Call): Fate => 'pass',
    cut() {
      wire.fate = () => 'drop';
      server.closeAllConnections();
    },
    mend() {
      wire.fate = () => 'pass';
    },
    close() {
      wire.cut();
      server.close();
    },
  };

  function carry(incoming: IncomingMessage, outgoing: ServerResponse) {
    const { method = '', url = '', headers } = incoming;
    const call = { method, path: url.split('?')[0]!, token: headers.authorization?.slice(7) };
    wire.calls.push(call);
    const fate = wire.fate(call);
    if (fate === 'hang') return;
    if (fate === 'drop') return void outgoing.destroy();
    if (typeof fate === 'number') return void outgoing.writeHead(fate).end();
    if (fate === 'serverFault') {
      return void outgoing.writeHead(500).end(JSON.stringify({ code: 'internal', message: '' }));
    }
    const onward = request(target + url, { method, headers, agent: false }, (answer) => {
      if (fate === 'loseAnswer') return void outgoing.destroy();
      answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers));
    });
    onward.on('error', () => outgoing.destroy());
    outgoing.on('close', () => onward.destroy());
    incoming.pipe(onward);
  }

  const server = createServer(carry).listen(0, '127.0.0.1');
  await once(server, 'listening');
  wire.url = `http://127.0.0.1:${(server.address() as { port: number }).port}`;
  return wire;
}

export type Wire = Awaited<ReturnType<typeof startWire>>;
