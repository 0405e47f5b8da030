import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

/** What the wire does with one call. A number answers with that status in the server's place. */
export type Fate =
  'pass' | 'drop' | 'hang' | 'loseAnswer' | 'serverFault' | number | { delayMs: number };

/**
 * A whole path, with an optional method and with `*` for anything, as in `PUT /schedules/*`.
 * A RegExp is tried on the method, path and query, as in `GET /changes?wait=25`.
 */
type Route = string | RegExp;

export interface Call {
  method: string;
  path: string;
  /** The path with its query. */
  url: string;
  token: string | undefined;
  body: any;
}

function matches(route: Route, { method, path, url }: Call) {
  if (typeof route !== 'string') return route.test(`${method} ${url}`);
  return new RegExp(`^(\\w+ )?${route.replaceAll('*', '.*')}$`).test(`${method} ${path}`);
}

/** The network between the phone and the server, which a test can watch and break. */
export async function startWire(target: string) {
  let rules: { route: Route; fate: Fate | Promise<Fate> }[] = [];

  const wire = {
    url: '',
    calls: [] as Call[],
    callsTo: (route: Route) => wire.calls.filter((call) => matches(route, call)),
    /** Decides the calls that no `on` or `hold` matches. */
    fate: (_call: Call): Fate => 'pass',
    /** The latest rule that matches a call decides it. */
    on: (route: Route, fate: Fate) => void rules.push({ route, fate }),
    /** Keeps the route's calls waiting. The result ends the rule, and gives those calls a fate. */
    hold(route: Route) {
      let decide: (fate: Fate) => void;
      const rule = { route, fate: new Promise<Fate>((resolve) => (decide = resolve)) };
      rules.push(rule);
      return (fate: Fate = 'pass') => {
        rules = rules.filter((each) => each !== rule);
        decide(fate);
      };
    },
    /** Drops the calls that are under way. */
    hangUp: () => server.closeAllConnections(),
    cut() {
      rules = [];
      wire.fate = () => 'drop';
      wire.hangUp();
    },
    mend() {
      rules = [];
      wire.fate = () => 'pass';
    },
    close() {
      wire.cut();
      server.close();
    },
  };

  async function carry(incoming: IncomingMessage, outgoing: ServerResponse) {
    const { method = '', url = '', headers } = incoming;
    const callerLeft = new AbortController();
    outgoing.on('close', () => callerLeft.abort());
    const { signal } = callerLeft;
    const sent = await text(incoming);
    const token = headers.authorization?.slice('Bearer '.length);
    const body = sent ? JSON.parse(sent) : undefined;
    const call = { method, path: url.split('?')[0]!, url, token, body };
    wire.calls.push(call);

    const fate = await (rules.findLast(({ route }) => matches(route, call))?.fate ??
      wire.fate(call));
    if (fate === 'hang') return;
    if (fate === 'drop') return void outgoing.destroy();
    if (typeof fate === 'number') return void outgoing.writeHead(fate).end();
    if (fate === 'serverFault') {
      return void outgoing.writeHead(500).end(JSON.stringify({ code: 'internal', message: '' }));
    }
    if (typeof fate === 'object') await setTimeout(fate.delayMs, undefined, { signal });
    const onward = request(target + url, { method, headers, agent: false, signal }, (answer) => {
      if (fate === 'loseAnswer') return void outgoing.destroy();
      answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers));
    });
    onward.on('error', () => outgoing.destroy()).end(sent);
  }

  const server = createServer((incoming, outgoing) => {
    carry(incoming, outgoing).catch(() => outgoing.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  wire.url = `http://127.0.0.1:${(server.address() as { port: number }).port}`;
  return wire;
}

export type Wire = Awaited<ReturnType<typeof startWire>>;
