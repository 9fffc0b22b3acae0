import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A moment, read and written as the ISO string that the API carries. */
export const instant = customType<{ data: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value as string).toISOString(),
});

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const idList = () => uuid().array().notNull().default([]);

/** Like `inArray`, with one parameter however many ids there are. */
export const isAnyOf = (column: Column | SQLWrapper, ids: readonly string[]): SQL =>
  sql`${column} = any(${sql.param(ids)})`;

/** A condition that holds everywhere when the value is absent, for optional filters and cursors. */
export const when = <Value>(
  value: Value | null | undefined,
  condition: (value: Value) => SQL,
): SQL | undefined => (value === undefined || value === null ? undefined : condition(value));
