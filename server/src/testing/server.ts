import { authApi } from '@aiteam/contract/auth';
import { afterAll, beforeAll } from 'vitest';
import { apiClient } from '../../../scripts/support/api-client';
import { readConfig, type Environment } from '../platform/config';
import { startServer, type RunningServer } from '../server';
import { TestClock } from './clock';
import { openSocket, type TestSocket } from './socket';
import { createStorage } from './storage';

export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

/** The real server on a free port, with a database of its own. */
export class TestServer {
  readonly clock = new TestClock();
  settings: Environment = {};
  private running!: RunningServer;
  private readonly sockets: TestSocket[] = [];
  private readonly namesGiven = new Map<string, number>();

  get url() {
    return this.running.url;
  }

  get ctx() {
    return this.running.ctx;
  }

  get anonymous() {
    return apiClient(this.url);
  }

  async start(settings: Environment) {
    this.settings = { PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000', ...this.settings, ...settings };
    this.running = await startServer(readConfig(this.settings), this.clock);
  }

  async stop() {
    for (const socket of this.sockets.splice(0)) socket.raw.close();
    await this.running.stop();
  }

  async restart(settings: Environment = {}) {
    await this.stop();
    await this.start(settings);
  }

  /** A new person each time. A name that was already given gets a number. */
  async signIn(wanted = 'Ada') {
    const count = (this.namesGiven.get(wanted) ?? 0) + 1;
    this.namesGiven.set(wanted, count);
    const name = count === 1 ? wanted : `${wanted}${count}`;
    const { token, user } = await this.anonymous(authApi.signInLocally, { body: { displayName: name } });

    const api: ReturnType<typeof apiClient> = (endpoint, input) =>
      apiClient(this.url, token)(endpoint, input);
    const connect = async () => {
      const socket = await openSocket(this.url, token);
      this.sockets.push(socket);
      return socket;
    };
    return { id: user.id, name, token, api, connect };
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
