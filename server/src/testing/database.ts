import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';

export type Row = Record<string, unknown>;
export type Dump = Map<string, Row[]>;

/** Every row of every table, so that a test notices a write that nobody thought of. */
export async function dumpDatabase({ db }: Pick<Context, 'db'>, except: string[] = []): Promise<Dump> {
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const selects = tables
    .filter(({ name }) => !except.includes(name))
    .map(
      ({ name }) =>
        sql`select ${name}::text as name, (select json_agg(t) from ${sql.identifier(name)} t) as rows`,
    );
  const { rows } = await db.execute<{ name: string; rows: Row[] | null }>(
    sql.join(selects, sql` union all `),
  );
  return new Map(rows.map(({ name, rows }) => [name, rows ?? []]));
}

export interface RowChange {
  table: string;
  before?: Row;
  after?: Row;
}

function missingFrom(rows: Row[], others: Row[]) {
  const known = new Set(others.map((row) => JSON.stringify(row)));
  return rows.filter((row) => !known.has(JSON.stringify(row)));
}

/** A changed row without an `id` shows as one that went and one that came. */
export function changesBetween(earlier: Dump, later: Dump): RowChange[] {
  return [...later].flatMap(([table, rows]) => {
    const [gone, come] = [missingFrom(earlier.get(table)!, rows), missingFrom(rows, earlier.get(table)!)];
    const twinIn = (others: Row[], { id }: Row) => others.find((other) => id && other.id === id);
    return [
      ...come.map((after) => ({ table, before: twinIn(gone, after), after })),
      ...gone.filter((before) => !twinIn(come, before)).map((before) => ({ table, before })),
    ];
  });
}
