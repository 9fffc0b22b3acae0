import { afterAll, beforeAll, expect, it } from 'vitest';
import { createStorage } from '../../testing/storage';
import { openEmbedded } from './embedded';
import { tidyEmbedded } from './upkeep';

let storage: Awaited<ReturnType<typeof createStorage>>;
let database: Awaited<ReturnType<typeof openEmbedded>>;

beforeAll(async () => {
  storage = await createStorage({ embedded: true });
  database = await openEmbedded(storage.settings.DATA_DIR);
  await database.pool.query('create table numbers (n int)');
});

afterAll(async () => {
  await database.close();
  await storage.remove();
});

it('refuses a second server in the same folder', async () => {
  await expect(openEmbedded(storage.settings.DATA_DIR)).rejects.toThrow(/is in use by another server/);
});

it('syncs every commit to disk', async () => {
  const before = database.syncCount();
  for (let n = 0; n < 20; n++) await database.pool.query('insert into numbers values ($1)', [n]);
  expect(database.syncCount() - before).toBeGreaterThanOrEqual(20);
});

it('keeps prepared statements working after an error', async () => {
  const statement = { name: 'one', text: 'select $1::int as n', values: [1] };
  await database.pool.query(statement);
  await expect(database.pool.query('select 1 / 0')).rejects.toThrow('division by zero');
  expect((await database.pool.query(statement)).rows).toEqual([{ n: 1 }]);
});

it('gives the planner fresh statistics for a table that has grown', async () => {
  await database.pool.query('insert into numbers select generate_series(1, 5000)');
  await tidyEmbedded(database.pool);
  const { rows } = await database.pool.query("select reltuples from pg_class where relname = 'numbers'");
  expect(rows[0].reltuples).toBeGreaterThanOrEqual(5000);
});
