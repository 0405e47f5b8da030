import type { ColumnDataType, CreateTableBuilder, Kysely } from 'kysely';

/** These four types mean the same in SQLite and PostgreSQL. A `?` allows null. */
type ColumnType = `${'text' | 'integer' | 'bigint' | 'bytea'}${'' | '?'}`;

interface TableDefinition<Column extends string> {
  columns: Record<Column, ColumnType>;
  key: NoInfer<Column>[];
  unique?: NoInfer<Column>[][];
  indexes?: NoInfer<Column>[][];
  /** The table whose `id` a column holds. */
  references?: Partial<Record<NoInfer<Column>, string>>;
}

export async function createTable<Column extends string>(
  db: Kysely<unknown>,
  name: string,
  { columns, key, unique = [], indexes = [], references = {} }: TableDefinition<Column>,
): Promise<void> {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, type] of Object.entries<ColumnType>(columns)) {
    const parent = references[column as Column];
    table = table.addColumn(column, type.replace('?', '') as ColumnDataType, (plain) => {
      const built = type.endsWith('?') ? plain : plain.notNull();
      return parent ? built.references(`${parent}.id`) : built;
    });
  }
  for (const group of unique) table = table.addUniqueConstraint([name, ...group].join('_'), group);
  await table.addPrimaryKeyConstraint(`${name}_key`, key).execute();
  for (const group of indexes) {
    await db.schema
      .createIndex([name, ...group].join('_'))
      .on(name)
      .columns<string>(group)
      .execute();
  }
}
