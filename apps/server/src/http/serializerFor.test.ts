import { instant, ROUTES } from '@smart-mattress/contract';
import { expect, it, vi } from 'vitest';
import { z } from 'zod';

import { shareTestServer } from '../testing/server';
import { serializerFor } from './serializerFor';

// The mistake to guard against: a service that hands over the whole row.
vi.mock('../accounts/service', async (importOriginal) => {
  const service = await importOriginal<typeof import('../accounts/service')>();
  const { readAccountWithGoal } = await import('../accounts/queries');
  return {
    ...service,
    getAccount: async (db, id) => ({
      ...(await readAccountWithGoal(db, id)),
      ...(await service.getAccount(db, id)),
      displayName: 'Whole row',
    }),
  };
});

const server = shareTestServer();

it('keeps columns that the contract does not name out of an answer', async () => {
  const account = await (await server.addMember()).read('/account');
  expect(account.displayName).toBe('Whole row');
  expect(Object.keys(account)).toEqual(Object.keys(ROUTES['GET /account'].answer.shape));
});

it('drops extra fields at any depth, and changes nothing else', () => {
  const named = z.object({ name: z.string() });
  const schema = z.object({
    list: z.array(named.nullable()),
    pair: z.tuple([z.int(), named]),
    byKey: z.record(z.string(), named),
    either: z
      .discriminatedUnion('kind', [
        z.object({ kind: z.literal('a'), a: named }),
        z.object({ kind: z.literal('b'), b: named }),
      ])
      .nullable(),
    choice: z.array(z.enum(['x', 'y']).nullable()),
    counts: z.array(z.int().nullable()),
    times: z.array(instant.nullable()),
    absent: z.string().optional(),
  });
  const value = { name: '"寝室"\n\\', secret: 1 };
  const answer = {
    list: [value, null],
    pair: [1, value],
    byKey: { key: value },
    either: { kind: 'b', b: value, secret: 1 },
    choice: ['y', null],
    counts: [0, null],
    times: ['2027-01-11T00:00:00Z', null],
    secret: 1,
  };
  expect(JSON.parse(serializerFor(schema)(answer))).toStrictEqual(schema.parse(answer));
});
