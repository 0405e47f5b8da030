import type { Kysely } from 'kysely';

import { createTable } from './createTable';

const OWNED = { ownerId: 'accounts' };

async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'accounts', {
    columns: {
      id: 'text',
      email: 'text',
      passwordHash: 'text?',
      displayName: 'text',
      membershipActive: 'integer',
      locale: 'text',
      createdAt: 'bigint',
      balance: 'integer',
      nightSeq: 'bigint',
    },
    key: ['id'],
    unique: [['email']],
  });
  await createTable(db, 'tokens', {
    columns: { hash: 'text', accountId: 'text', lastUsedAt: 'bigint' },
    key: ['hash'],
    indexes: [['accountId']],
    references: { accountId: 'accounts' },
  });
  await createTable(db, 'monthlyGoals', {
    columns: { ownerId: 'text', month: 'text', points: 'integer?' },
    key: ['ownerId', 'month'],
    references: OWNED,
  });
  await createTable(db, 'topicVersions', {
    columns: {
      ownerId: 'text',
      account: 'bigint',
      device: 'bigint',
      schedules: 'bigint',
      history: 'bigint',
      sessions: 'bigint',
      savings: 'bigint',
      comments: 'bigint',
      notifications: 'bigint',
    },
    key: ['ownerId'],
    references: OWNED,
  });
  await createTable(db, 'failedAttempts', {
    columns: { key: 'text', count: 'integer', expiresAt: 'bigint' },
    key: ['key'],
  });
  await createTable(db, 'knownAddresses', {
    columns: { key: 'text', expiresAt: 'bigint' },
    key: ['key'],
  });
}

async function createMattressTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'mattresses', {
    columns: {
      id: 'text',
      serial: 'text',
      secretHash: 'text',
      registeredAt: 'bigint',
      pairingCode: 'text?',
      ownerId: 'text?',
      linkId: 'text?',
      linkedAt: 'bigint?',
      name: 'text?',
      timeZone: 'text?',
      awayFrom: 'text?',
      awayTo: 'text?',
      firmware: 'text',
      lastSeenAt: 'bigint?',
      seq: 'bigint',
      state: 'text',
      report: 'text',
      recordingCount: 'integer',
    },
    key: ['id'],
    unique: [['serial'], ['secretHash'], ['ownerId']],
    references: OWNED,
  });
  await createTable(db, 'links', {
    columns: {
      id: 'text',
      mattressId: 'text',
      ordinal: 'integer',
      ownerId: 'text',
      timeZone: 'text',
      linkedAt: 'bigint',
      unlinkedAt: 'bigint?',
    },
    key: ['id'],
    unique: [['mattressId', 'ordinal']],
    indexes: [['ownerId']],
    references: { ...OWNED, mattressId: 'mattresses' },
  });
  await createTable(db, 'zoneChanges', {
    columns: { linkId: 'text', since: 'bigint', timeZone: 'text' },
    key: ['linkId', 'since'],
    references: { linkId: 'links' },
  });
  await createTable(db, 'awayRanges', {
    columns: { ownerId: 'text', fromDate: 'text', toDate: 'text' },
    key: ['ownerId', 'fromDate'],
    references: OWNED,
  });
  await createTable(db, 'commands', {
    columns: {
      id: 'text',
      linkId: 'text',
      ordinal: 'integer',
      kind: 'text',
      payload: 'text',
      progress: 'text',
      sentAt: 'bigint',
      expiresAt: 'bigint',
      ackedAt: 'bigint?',
    },
    key: ['linkId', 'id'],
    indexes: [['linkId', 'expiresAt']],
    references: { linkId: 'links' },
  });
}

async function createScheduleTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'schedules', {
    columns: {
      ownerId: 'text',
      id: 'text',
      type: 'text',
      item: 'text',
      updatedAt: 'bigint',
    },
    key: ['ownerId', 'id'],
    references: OWNED,
  });
  await createTable(db, 'deletedSchedules', {
    columns: { ownerId: 'text', id: 'text', linkId: 'text', type: 'text?' },
    key: ['ownerId', 'id'],
    references: { ...OWNED, linkId: 'links' },
  });
  await createTable(db, 'scheduleEdits', {
    columns: { ownerId: 'text', scheduleId: 'text', editId: 'text' },
    key: ['ownerId', 'scheduleId', 'editId'],
    references: OWNED,
  });
  await createTable(db, 'scheduleEvents', {
    columns: {
      linkId: 'text',
      id: 'text',
      scheduleId: 'text',
      type: 'text',
      kind: 'text',
      at: 'bigint',
    },
    key: ['linkId', 'id'],
    indexes: [['linkId', 'at']],
    references: { linkId: 'links' },
  });
}

async function createSleepTables(db: Kysely<unknown>): Promise<void> {
  const origin = {
    ownerId: 'text',
    inBedAt: 'bigint',
    mattressId: 'text',
    timeZone: 'text',
    simulated: 'integer',
  } as const;
  // Last in the row, so that SQLite reads a summary without touching them.
  const epochs = { stages: 'text', movement: 'bytea' } as const;
  const references = { ...OWNED, mattressId: 'mattresses' };
  await createTable(db, 'recordings', {
    columns: { ...origin, ...epochs },
    key: ['ownerId', 'inBedAt'],
    references,
  });
  await createTable(db, 'sessions', {
    columns: {
      id: 'text',
      ...origin,
      nightOf: 'text',
      outOfBedAt: 'bigint',
      inBedMin: 'integer',
      asleepMin: 'integer',
      deepMin: 'integer',
      onsetMin: 'integer',
      missingMin: 'integer',
      awakenings: 'integer',
      cycleBounds: 'text',
      utcOffsets: 'text',
      digest: 'text',
      ...epochs,
    },
    key: ['id'],
    unique: [['ownerId', 'inBedAt']],
    indexes: [['ownerId', 'nightOf']],
    references,
  });
  await createTable(db, 'pointsEntries', {
    columns: {
      ownerId: 'text',
      nightOf: 'text',
      id: 'text',
      sessionId: 'text',
      score: 'integer',
      points: 'integer',
      replacedShorter: 'integer',
      createdAt: 'bigint',
    },
    key: ['ownerId', 'nightOf'],
    references: OWNED,
  });
  await createTable(db, 'nightChanges', {
    columns: { ownerId: 'text', nightOf: 'text', seq: 'bigint' },
    key: ['ownerId', 'nightOf'],
    unique: [['ownerId', 'seq']],
    references: OWNED,
  });
}

export async function createCoreTables(db: Kysely<unknown>): Promise<void> {
  await createAccountTables(db);
  await createMattressTables(db);
  await createScheduleTables(db);
  await createSleepTables(db);
}
