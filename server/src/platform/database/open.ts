import { MINUTE, systemClock } from '../clock';
import type { Config } from '../config';
import type { Logger } from '../log';
import { repeat } from '../schedule';
import type { OpenPool } from './connection';
import { openEmbedded } from './embedded';
import { latestVersion, migrateTo } from './migrations';
import { openPostgres } from './postgres';
import { tidyEmbedded } from './upkeep';

/** Opens PostgreSQL when `DATABASE_URL` is set, else the embedded database, and leaves it as it is. */
export async function connectDatabase(config: Config, log: Logger): Promise<OpenPool> {
  if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL, log);
  const embedded = await openEmbedded(config.DATA_DIR);
  embedded.pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  return embedded;
}

/** Connects, brings the database up to date, and keeps it tidy. */
export async function openDatabase(config: Config, log: Logger): Promise<OpenPool> {
  const { pool, close } = await connectDatabase(config, log);
  try {
    await migrateTo(pool, latestVersion());
  } catch (error) {
    await close();
    throw error;
  }
  if (config.DATABASE_URL) return { pool, close };
  const stopTidying = repeat({ clock: systemClock, log }, 'database upkeep', MINUTE, () =>
    tidyEmbedded(pool),
  );
  return { pool, close: () => stopTidying().then(close) };
}
