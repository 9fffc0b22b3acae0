import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';

export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and database: PostgreSQL when `TEST_DATABASE_URL` is set, else the embedded one. */
export async function createStorage({ embedded = !postgresUrl, blank = false } = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'aiteam-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true, maxRetries: 3 });
  if (embedded) {
    if (!blank) await cp(inject('emptyDataDir'), DATA_DIR, { recursive: true });
    return { settings: { DATA_DIR }, remove: removeFolder };
  }

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const DATABASE_URL = Object.assign(new URL(postgresUrl!), { pathname: name }).href;
  return {
    settings: { DATA_DIR, DATABASE_URL },
    remove: () => administer(`drop database ${name} with (force)`).then(removeFolder),
  };
}
