import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 20_000;

export interface Service {
  url: string;
  pid: number;
  /** Everything that it has printed so far. */
  output: () => string;
  /** Null while it runs, and when a signal ended it. */
  exitCode: () => number | null;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

interface Launch extends Pick<SpawnOptions, 'cwd' | 'env' | 'uid' | 'gid'> {
  /** Reads the output so far, and gives the service's address once it is ready. */
  readyAt: (output: string) => string | false | undefined;
  stopSignal?: NodeJS.Signals;
}

/** Starts a long-running program and waits until it says that it is ready. */
export async function startService(file: string, args: string[], launch: Launch): Promise<Service> {
  const { readyAt, stopSignal = 'SIGTERM', ...options } = launch;
  const child = spawn(file, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  await once(child, 'spawn');
  const closed = once(child, 'close');
  const stopWithUs = (): boolean => child.kill(stopSignal);
  process.once('exit', stopWithUs);

  async function stop(signal: NodeJS.Signals = stopSignal): Promise<void> {
    child.kill(signal);
    const deadline = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await closed;
    clearTimeout(deadline);
    process.off('exit', stopWithUs);
  }

  let output = '';
  const deadline = setTimeout(() => void stop(), START_TIMEOUT_MS);
  const url = await new Promise<string>((resolve, reject) => {
    let address: ReturnType<Launch['readyAt']>;
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        address ||= readyAt(output);
        if (address) resolve(address);
      });
    }
    void closed.then(() => reject(new Error(`${[file, ...args].join(' ')} did not start:\n${output}`)));
  }).finally(() => clearTimeout(deadline));

  return { url, pid: Number(child.pid), output: () => output, exitCode: () => child.exitCode, stop };
}

export const makeScratchFolder = (name: string): Promise<string> =>
  mkdtemp(path.join(tmpdir(), `aiteam-${name}-`));

export const removeFolder = (folder: string): Promise<void> =>
  rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** Gives a service a temporary folder, which is removed when the service stops or fails to start. */
export async function inScratchFolder(
  name: string,
  start: (folder: string) => Promise<Service>,
): Promise<Service> {
  const folder = await makeScratchFolder(name);
  try {
    const service = await start(folder);
    return { ...service, stop: (signal) => service.stop(signal).then(() => removeFolder(folder)) };
  } catch (error) {
    await removeFolder(folder);
    throw error;
  }
}
