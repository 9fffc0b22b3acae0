import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { TestProject } from 'vitest/node';
import { build } from '../../../scripts/build/all';
import { readConfig } from '../platform/config';
import { openDatabase } from '../platform/database/open';
import { createLogger } from '../platform/log';
import { assetDirs } from '../platform/paths';

declare module 'vitest' {
  interface ProvidedContext {
    emptyDataDir: string;
  }
}

/** Making an embedded database takes seconds, so each test file copies a migrated one that is kept between runs. */
async function prepareEmptyDatabase(project: TestProject): Promise<void> {
  const version = createHash('sha256')
    .update(JSON.stringify(readMigrationFiles({ migrationsFolder: assetDirs.migrations })))
    .update(await readFile('package.json'))
    .digest('hex');
  const cache = resolve('.cache/empty-database');
  const dir = join(cache, version);
  project.provide('emptyDataDir', dir);
  if (existsSync(dir)) return;

  await rm(cache, { recursive: true, force: true });
  await mkdir(cache, { recursive: true });
  const config = readConfig({ DATA_DIR: await mkdtemp(join(cache, 'draft-')) });
  await (await openDatabase(config, createLogger(config))).close();
  await rename(config.DATA_DIR, dir);
}

export default async function prepare(project: TestProject): Promise<void> {
  await Promise.all([prepareEmptyDatabase(project), build(['server'])]);
}
