import { loginAnswer } from '@smart-mattress/contract';
import { DAY_MS } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { callerOf, outcomeOf, PASSWORD, type Caller } from '../testing/client';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();
const signIn = (email: string, password = PASSWORD) =>
  server.stranger.call('POST', '/auth/login', { email, password });
const save = (email: string, fields: object) =>
  server.backOffice.ok('PUT', `/admin/members/${email}`, fields);
const accessOf = async (caller: Caller) => outcomeOf(await caller.call('GET', '/account'));

describe('signing in', () => {
  it('takes the email however it is typed, and the password only as set', async () => {
    const account = await save('Sample@Example.com', {
      password: ' Ｐass ',
      displayName: 'Sample member',
    });
    const { body } = await signIn(' ＳＡＭＰＬＥ＠example.com ', ' Ｐass ');
    expect(loginAnswer.parse(body)).toEqual(body);
    expect(body.account).toEqual({
      ...account,
      email: 'sample@example.com',
      membershipActive: true,
    });
    for (const password of ['Ｐass', ' Pass '])
      expect(outcomeOf(await signIn(account.email, password))).toBe('401 wrong_credentials');
  });

  it('answers alike for a wrong password, an unknown email and an account with no password', async () => {
    const { email } = await server.addMember();
    await save('unset@example.com', {});
    const { body } = await signIn(email, 'wrong');
    for (const other of ['nobody@example.com', 'unset@example.com'])
      expect((await signIn(other)).body).toEqual(body);
  });

  it('works for a lapsed member, and says so', async () => {
    const { email } = await server.addMember({ membershipActive: false });
    expect((await signIn(email)).body.account.membershipActive).toBe(false);
  });
});

describe('a token', () => {
  it('ends at sign-out, alone', async () => {
    const member = await server.addMember();
    const otherPhone = callerOf(server.url, (await signIn(member.email)).body.token);
    await member.ok('POST', '/auth/logout');
    expect([await accessOf(member), await accessOf(otherPhone)]).toEqual([
      '401 unauthenticated',
      '200',
    ]);
  });

  it('ends with a new password, and with no other change', async () => {
    const member = await server.addMember();
    expect(await save(member.email, { locale: 'en' })).toMatchObject({
      id: member.id,
      locale: 'en',
    });
    expect(await accessOf(member)).toBe('200');
    await save(member.email, { password: 'another' });
    expect(await accessOf(member)).toBe('401 unauthenticated');
  });

  it('lives while it is used, and ends after 90 days unused', async () => {
    const member = await server.addMember();
    const outcomes = [];
    for (const days of [89, 89, 90]) {
      server.clock.advance(days * DAY_MS);
      outcomes.push(await accessOf(member));
    }
    expect(outcomes).toEqual(['200', '200', '401 unauthenticated']);
  });
});

describe('the back office', () => {
  it('makes one account of racing requests', async () => {
    const accounts = await Promise.all([1, 2, 3].map(() => save('racing@example.com', {})));
    expect(new Set(accounts.map(({ id }) => id)).size).toBe(1);
  });
});
