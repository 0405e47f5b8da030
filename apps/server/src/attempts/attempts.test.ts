import { HOUR_MS, MINUTE_MS } from '@smart-mattress/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { callerOf, outcomeOf, PASSWORD } from '../testing/client';
import { shareTestServer, startTestServer } from '../testing/server';

// The tests stand in for a proxy, and so can name a documentation address as the caller's.
const server = shareTestServer({ trustedProxies: '127.0.0.1' });
const from = (address: string, token?: string, url = server.url) =>
  callerOf(url, token, { 'x-forwarded-for': address });
const signIn = (address: string, email: string, password: string, url?: string) =>
  from(address, undefined, url).call('POST', '/auth/login', { email, password });

async function tally(count: number, send: (index: number) => Promise<any>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(
    Array.from({ length: count }, (_, index) => send(index)),
  ))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

describe('failed sign-ins', () => {
  it('stop one address after ten, also at once, while the member still gets in', async () => {
    const { email } = await server.addMember();
    expect(await tally(15, () => signIn('192.0.2.1', email, 'guess'))).toEqual({ 401: 10, 429: 5 });
    const refused = await signIn('192.0.2.1', email, PASSWORD);
    expect([outcomeOf(refused), refused.headers.get('retry-after')]).toEqual([
      '429 too_many_attempts',
      '900',
    ]);
    expect((await signIn('192.0.2.2', email, PASSWORD)).status).toBe(200);
    server.clock.advance(15 * MINUTE_MS);
    expect((await signIn('192.0.2.1', email, PASSWORD)).status).toBe(200);
  });

  it('stop at fifty for an account from all addresses, but not where its member signs in', async () => {
    const member = await server.addMember();
    await signIn('203.0.113.1', member.email, PASSWORD);
    expect(
      await tally(52, (index) => signIn(`198.51.100.${index}`, member.email, 'guess')),
    ).toEqual({ 401: 50, 429: 2 });
    expect((await member.call('GET', '/account')).status).toBe(200);
    expect((await signIn('203.0.113.2', member.email, PASSWORD)).status).toBe(429);
    expect((await signIn('203.0.113.1', member.email, PASSWORD)).status).toBe(200);
  });

  it('stop at a hundred from one IPv6 network for all accounts', async () => {
    expect(
      await tally(102, (index) => signIn(`2001:db8::${index}`, `${index}@example.com`, 'guess')),
    ).toEqual({ 401: 100, 429: 2 });
  });

  it('are all that counts', async () => {
    const { email } = await server.addMember();
    expect(await tally(15, () => signIn('192.0.2.3', email, PASSWORD))).toEqual({ 200: 15 });
  });

  it('go by the real address when no proxy is trusted', async () => {
    const direct = await startTestServer();
    onTestFinished(direct.close);
    expect(
      await tally(11, (index) => signIn(`192.0.2.${index}`, 'a@example.com', 'guess', direct.url)),
    ).toEqual({ 401: 10, 429: 1 });
  });
});

describe('wrong pairing codes', () => {
  it('stop at ten for an account and twenty an hour for a serial', async () => {
    const mattress = await server.addMattress();
    const { pairingCode } = await mattress.report();
    const wrong = pairingCode === '000000' ? '000001' : '000000';
    const [a, b, c] = await Promise.all([1, 2, 3].map(() => server.addMember()));
    const claim = (member: typeof a, code: string) =>
      member.call('POST', '/devices/claim', { serial: mattress.serial, pairingCode: code });
    for (const member of [a, b])
      expect(await tally(12, () => claim(member, wrong))).toEqual({ 422: 10, 429: 2 });
    expect((await claim(c, pairingCode)).status).toBe(429);
    server.clock.advance(HOUR_MS);
    expect((await claim(c, pairingCode)).status).toBe(200);
  });

  it('stop at a hundred from one address', async () => {
    const members = await Promise.all(Array.from({ length: 11 }, () => server.addMember()));
    const guess = (index: number) =>
      from('203.0.113.1', members[index % 11].token).call('POST', '/devices/claim', {
        serial: String(index).padStart(12, '0'),
        pairingCode: '000000',
      });
    expect(await tally(102, guess)).toEqual({ 422: 100, 429: 2 });
  });
});

describe('the request rate', () => {
  it('is limited for each caller on its own', async () => {
    const limited = await startTestServer({ rateLimitPerMinute: 5 });
    onTestFinished(limited.close);
    const [noisy, quiet, member] = [
      await limited.addMattress(),
      await limited.addMattress(),
      await limited.addMember(),
    ];
    expect(await tally(7, () => noisy.call('POST', '/controller/sync', {}))).toEqual({
      400: 5,
      429: 2,
    });
    expect(await tally(7, () => member.call('GET', '/account'))).toEqual({ 200: 5, 429: 2 });
    expect(
      await tally(3, () => callerOf(limited.url, 'wrong').call('POST', '/admin/mattresses', {})),
    ).toEqual({ 401: 2, 429: 1 });
    expect((await quiet.report()).pairingCode).not.toBeNull();
  });
});
