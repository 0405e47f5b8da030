import { randomBytes, randomUUID } from 'node:crypto';

export const ADMIN_TOKEN = 'back-office-token-for-tests';
export const PASSWORD = 'correct horse battery';
export const AT_REST = { motionProgram: 'none', intensity: 1, heaterOn: false, heaterLevel: 1 };

export interface Answer {
  status: number;
  body: any;
  headers: Headers;
}

/** Calls the server as the holder of `token`. */
export function callerOf(url: string, token?: string, headers: Record<string, string> = {}) {
  async function call(method: string, path: string, body?: unknown): Promise<Answer> {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text), headers: response.headers };
  }
  /** The body of an answer that must be a success. */
  async function ok(method: string, path: string, body?: unknown) {
    const answer = await call(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }
  return { token, call, ok, read: (path: string) => ok('GET', path) };
}
export type Caller = ReturnType<typeof callerOf>;

/** Such as `422 schedule_limit`, or `201`. */
export function outcomeOf({ status, body }: Answer) {
  return [status, body?.code].filter(Boolean).join(' ');
}

export async function addMember(url: string, fields: object = {}) {
  const email = `${randomUUID()}@example.com`;
  await callerOf(url, ADMIN_TOKEN).ok('PUT', `/admin/members/${email}`, {
    password: PASSWORD,
    ...fields,
  });
  const { token, account } = await callerOf(url).ok('POST', '/auth/login', {
    email,
    password: PASSWORD,
  });
  return { ...callerOf(url, token), email, id: account.id as string };
}

/** A controller that does only what the test tells it to. */
export async function addMattress(url: string, serial = randomBytes(6).toString('hex')) {
  const credentials = await callerOf(url, ADMIN_TOKEN).ok('POST', '/admin/mattresses', { serial });
  const caller = callerOf(url, credentials.secret);
  const mattress = {
    ...caller,
    serial: credentials.serial as string,
    held: null as any,
    /** One call, which reports `held` and does not adopt the answer's plan. */
    report: (fields: object = {}, wait = 0) =>
      caller.ok('POST', `/controller/sync?wait=${wait}`, {
        firmware: '1.0.0',
        state: AT_REST,
        held: mattress.held,
        ...fields,
      }),
    /** Pulls the plan, adopts it and reports holding it. */
    async catchUp() {
      mattress.held = (await mattress.report()).plan ?? mattress.held;
      return mattress.report();
    },
    upload: (recording: object) => caller.ok('POST', '/controller/recordings', recording),
  };
  return mattress;
}
export type Mattress = Awaited<ReturnType<typeof addMattress>>;

export async function link(member: Caller, mattress: Mattress, timeZone?: string) {
  const { pairingCode } = await mattress.report();
  return member.ok('POST', '/devices/claim', { serial: mattress.serial, pairingCode, timeZone });
}

/** A member with an online mattress that holds its plan. */
export async function addSleeper(url: string, timeZone?: string) {
  const [member, mattress] = await Promise.all([addMember(url), addMattress(url)]);
  const device = await link(member, mattress, timeZone);
  await mattress.catchUp();
  return { member, mattress, device };
}
