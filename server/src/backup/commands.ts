import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type pg from 'pg';
import type { Config } from '../platform/config';
import { openDataFolder } from '../platform/data-folder';
import { connectDatabase } from '../platform/database/open';
import { SetupError } from '../platform/errors';
import { createLogger } from '../platform/log';
import { Archive } from './archive';
import { backUp } from './backup';
import type { Progress } from './format';
import { restore } from './restore';

/** A terminal sees each part count up. A log gets one line for each. */
function showProgress(): { progress: Progress; finish: () => void } {
  let last: { part: string; line: string } | undefined;
  const rewind = process.stdout.isTTY ? '\r' : '';
  const finish = (): void => void (last && console.log(rewind + last.line));
  function progress(part: string, count: number): void {
    if (part !== last?.part) finish();
    last = { part, line: `${part}: ${count.toLocaleString('en')}` };
    if (rewind) process.stdout.write(rewind + last.line);
  }
  return { progress, finish };
}

async function copy(
  config: Config,
  work: (pool: pg.Pool, progress: Progress) => Promise<void>,
): Promise<void> {
  await openDataFolder(config.DATA_DIR);
  const { pool, close } = await connectDatabase(config, createLogger(config));
  const { progress, finish } = showProgress();
  await work(pool, progress).finally(finish).finally(close);
}

export async function backupCommand(config: Config, path: string): Promise<void> {
  // The wrong folder would otherwise give a backup without the files.
  if (!existsSync(join(config.DATA_DIR, 'aiteam.json')))
    throw new SetupError(`There is no data folder at ${config.DATA_DIR}. Check DATA_DIR.`);
  await copy(config, (pool, progress) => backUp(pool, config, path, progress));
  console.log(`Backed up to ${path}`);
}

export async function restoreCommand(config: Config, path: string): Promise<void> {
  const archive = await Archive.open(path);
  await copy(config, (pool, progress) => restore(pool, config, archive, progress)).finally(() =>
    archive.close(),
  );
  console.log(`Restored the backup of ${archive.manifest.createdAt}`);
}
