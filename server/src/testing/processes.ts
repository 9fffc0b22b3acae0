import { tmpdir } from 'node:os';
import { execa } from 'execa';
import { afterAll, beforeAll } from 'vitest';
import { startBuiltServer, type Settings } from '../../../scripts/support/built-server';
import { BUILT_COMMAND } from '../../../scripts/support/paths';
import type { Service } from '../../../scripts/support/service';
import { TestHost } from './host';
import { createStorage } from './storage';

/** The built server in a process of its own, on the real clock. */
export class ServerProcess extends TestHost {
  settings: Settings = {};
  private service?: Service;

  get url() {
    return this.service!.url;
  }

  get pid() {
    return this.service!.pid;
  }

  get exitCode() {
    return this.service!.exitCode();
  }

  get output() {
    return this.service!.output();
  }

  async start(settings: Settings = {}) {
    this.settings = { RATE_LIMIT_PER_MINUTE: '1000000', ...this.settings, ...settings };
    this.service = await startBuiltServer(this.settings.DATA_DIR!, this.settings);
  }

  /** `SIGKILL` is a crash. It can be started again. */
  async stop(signal?: NodeJS.Signals) {
    await this.service?.stop(signal);
    this.closeSockets();
  }
}

/** Runs `aiteam` to its end, away from any `.env` and with only these settings. */
export const runCommand = (settings: Record<string, string | undefined>, ...args: string[]) =>
  execa(process.execPath, [BUILT_COMMAND, ...args], {
    cwd: tmpdir(),
    env: settings,
    extendEnv: false,
    reject: false,
  });

type MoreSettings = Settings | (() => Settings | Promise<Settings>);

function useProcesses<const Processes extends ServerProcess[]>(processes: Processes, more: MoreSettings) {
  let storage: Awaited<ReturnType<typeof createStorage>>;
  beforeAll(async () => {
    storage = await createStorage();
    const settings = { ...storage.settings, ...(typeof more === 'function' ? await more() : more) };
    await Promise.all(processes.map((process) => process.start(settings as Settings)));
  });
  afterAll(async () => {
    await Promise.all(processes.map((process) => process.stop()));
    await storage.remove();
  });
  return processes;
}

export const useProcess = (settings: MoreSettings = {}) => useProcesses([new ServerProcess()], settings)[0];

/**
 * Two processes, started together on one database and data folder. For `*.cluster.test.ts` files.
 * Sign people in on the first, and reach the second with `second.as(user)`.
 */
export const useCluster = (settings: MoreSettings = {}) =>
  useProcesses([new ServerProcess(), new ServerProcess()], settings);

/** For `describe.each`: the settings that choose each socket adapter. */
export const ADAPTERS: [name: string, settings: Settings][] = [
  ['the Postgres adapter', {}],
  ['the Redis adapter', { REDIS_URL: process.env.TEST_REDIS_URL ?? '' }],
];
