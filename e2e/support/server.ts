import { startBuiltServer, type Settings } from '../../scripts/support/built-server';
import { makeScratchFolder, removeFolder } from '../../scripts/support/service';

export interface TestServer {
  /** The origin, which stays the same across restarts. */
  url: string;
  output: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
  /** Starts it again on the same data and port. Extra settings last until the test ends. */
  restart: (extra?: Settings) => Promise<void>;
  /** Undoes a test's stop or extra settings. */
  reset: () => Promise<void>;
  dispose: () => Promise<void>;
}

export async function startTestServer(ownSettings: Settings): Promise<TestServer> {
  // Every person in every test comes from one address.
  const settings = { RATE_LIMIT_PER_MINUTE: '100000', ...ownSettings };
  const folder = await makeScratchFolder('e2e');
  let running = await startBuiltServer(folder, settings);
  let isAsStarted = true;
  const { url } = running;

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    isAsStarted = false;
    await running.stop(signal);
  }

  async function restart(extra?: Settings): Promise<void> {
    await stop();
    running = await startBuiltServer(folder, { ...settings, PORT: new URL(url).port, ...extra });
    isAsStarted = !extra;
  }

  return {
    url,
    output: () => running.output(),
    stop,
    restart,
    reset: async () => (isAsStarted ? undefined : restart()),
    dispose: () => stop().then(() => removeFolder(folder)),
  };
}
