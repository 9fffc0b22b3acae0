import { startPostgres } from './support/postgres';
import { startRedis } from './support/redis';
import type { Service } from './support/service';
import { main, tool } from './support/tools';

// Ctrl-C ends the tests; this process stays to clear up after them.
process.once('SIGINT', () => console.error('Stopping…'));

await main(async () => {
  let postgres: Service | undefined;
  let redis: Service | undefined;
  try {
    postgres = await startPostgres({ fsync: 'off', max_connections: '400' });
    redis = await startRedis();
    const env = { TEST_DATABASE_URL: postgres.url, TEST_REDIS_URL: redis.url };
    const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];
    await tool({ env })`vitest run ${filters}`;
  } finally {
    await Promise.all([postgres?.stop(), redis?.stop()]);
  }
});
