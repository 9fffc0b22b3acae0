import type { Language } from '@aiteam/contract/languages';
import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import type { Settings } from '../../scripts/support/built-server';
import { signedInStorage, signUp, type Account, type Person } from './people';
import { startTestServer, type TestServer } from './server';
import { Watchdog } from './watchdog';

interface TestFixtures {
  server: TestServer;
  watchdog: Watchdog;
  account: (name: string) => Promise<Account>;
  person: (name: string, options?: BrowserContextOptions & { language?: Language }) => Promise<Person>;
}

interface WorkerFixtures {
  /** Set with `test.use({ settings })` at the top of a file, which then gets a server of its own. */
  settings: Settings;
  workerServer: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  settings: [{}, { scope: 'worker', option: true }],

  workerServer: [
    async ({ settings }, use) => {
      const server = await startTestServer(settings);
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 150_000 },
  ],

  server: async ({ workerServer }, use) => {
    const earlier = workerServer.output();
    await use(workerServer);
    const { status, expectedStatus } = test.info();
    const body = workerServer.output().replace(earlier, '');
    if (status !== expectedStatus && body) await test.info().attach('server log', { body });
    await workerServer.reset();
  },

  baseURL: ({ server }, use) => use(server.url),

  watchdog: async ({ server }, use) => {
    const watchdog = new Watchdog(server.url);
    await use(watchdog);
    expect(watchdog.faults(), 'The console is clean and no request leaves our server').toEqual([]);
  },

  context: ({ context, watchdog }, use) => {
    watchdog.watch(context);
    return use(context);
  },

  account: ({ server }, use) => use((name) => signUp(server.url, name)),

  person: async ({ browser, server, watchdog }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (name, { language, ...options } = {}) => {
      const account = await signUp(server.url, name, language);
      const context = await browser.newContext({
        storageState: signedInStorage(server.url, account),
        ...options,
      });
      contexts.push(context);
      watchdog.watch(context);
      return { ...account, page: await context.newPage() };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
