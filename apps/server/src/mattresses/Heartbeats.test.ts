import { SECOND_MS } from '@smart-mattress/domain';
import { expect, it, onTestFinished, vi } from 'vitest';

import { openStore } from '../db/store';
import { scratchFolder } from '../testing/scratch';
import { shareTestServer } from '../testing/server';
import { Heartbeats } from './Heartbeats';
import { findMattress, updateMattress } from './queries';

const server = shareTestServer({ sqliteFile: scratchFolder()('heartbeats.db') });

async function setUp(count: number) {
  const store = await openStore(server.database);
  onTestFinished(store.close);
  const rows = [];
  while (rows.length < count) {
    const mattress = await server.addMattress();
    await mattress.report({ seq: 1 });
    rows.push(await findMattress(store.db, 'serial', mattress.serial));
  }
  const write = vi.fn(store.write);
  const read = () => Promise.all(rows.map(({ id }) => findMattress(store.db, 'id', id)));
  const after = (seconds: number) => server.clock.now() + seconds * SECOND_MS;
  return { store, rows, write, read, after, heartbeats: new Heartbeats(write) };
}

it('stores the heartbeats of many mattresses in one transaction, once', async () => {
  const { rows, write, read, after, heartbeats } = await setUp(25);
  for (const row of rows) expect(heartbeats.add(row, 2, after(25))).toBe(true);
  await heartbeats.storeAll();
  await heartbeats.storeAll();
  expect(write).toHaveBeenCalledOnce();
  expect(await read()).toMatchObject(rows.map(() => ({ seq: 2, lastSeenAt: after(25) })));
});

it('does not hold one back when another process could take the mattress for offline', async () => {
  const { rows, after, heartbeats } = await setUp(1);
  expect(heartbeats.add(rows[0], 2, after(36))).toBe(false);
});

it('keeps one through a failed write, and undoes no later report', async () => {
  const { store, rows, write, read, after, heartbeats } = await setUp(2);
  for (const row of rows) heartbeats.add(row, 2, after(25));
  write.mockRejectedValueOnce(new Error('The disk is full'));
  await heartbeats.storeAll();
  const later = { seq: 3, lastSeenAt: after(26) };
  await store.write((trx) => updateMattress(trx, rows[1].id, later));
  await heartbeats.storeAll();
  expect(await read()).toMatchObject([{ seq: 2, lastSeenAt: after(25) }, later]);
});
