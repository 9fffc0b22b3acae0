import { afterAll, beforeAll } from 'vitest';
import { readConfig, type Environment } from '../platform/config';
import { startServer, type RunningServer } from '../server';
import { TestClock } from './clock';
import { TestHost } from './host';
import { createStorage } from './storage';

export type { TestUser } from './host';

/** The real server on a free port, with a database of its own. */
export class TestServer extends TestHost {
  readonly clock = new TestClock();
  settings: Environment = {};
  private running!: RunningServer;

  get url() {
    return this.running.url;
  }

  get ctx() {
    return this.running.ctx;
  }

  async start(settings: Environment) {
    this.settings = { PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000', ...this.settings, ...settings };
    this.running = await startServer(readConfig(this.settings), this.clock);
  }

  async stop() {
    this.closeSockets();
    await this.running.stop();
  }

  async restart(settings: Environment = {}) {
    await this.stop();
    await this.start(settings);
  }
}

/** One server for the tests of a file. Each test makes its own people and workspace in it. */
export function useServer(settings: Environment | (() => Environment | Promise<Environment>) = {}) {
  const server = new TestServer();
  let storage: Awaited<ReturnType<typeof createStorage>>;
  beforeAll(async () => {
    storage = await createStorage();
    await server.start({
      ...storage.settings,
      ...(typeof settings === 'function' ? await settings() : settings),
    });
  });
  afterAll(async () => {
    await server.stop();
    await storage.remove();
  });
  return server;
}
