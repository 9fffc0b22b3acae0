import { mkdir, realpath } from 'node:fs/promises';
import path from 'node:path';
import { BUILT_COMMAND } from './paths';
import { makeScratchFolder, removeFolder, startService, type Service } from './service';

/** A home folder with a project in it, for the built connector to run in. */
export interface Desktop {
  home: string;
  folder: string;
  /** Runs `aiteam connect` until it is connected, or waits to be confirmed. */
  connect: (...args: string[]) => Promise<Service>;
  remove: () => Promise<void>;
}

export async function makeDesktop(): Promise<Desktop> {
  const home = await realpath(await makeScratchFolder('desktop'));
  const folder = path.join(home, 'project');
  await mkdir(folder);
  const started: Service[] = [];

  async function connect(...args: string[]): Promise<Service> {
    const connector = await startService(process.execPath, [BUILT_COMMAND, 'connect', ...args], {
      env: { ...process.env, HOME: home, USERPROFILE: home },
      readyAt: (output) => /Connected\.|Waiting for you/.exec(output)?.[0],
    });
    started.push(connector);
    return connector;
  }

  async function remove(): Promise<void> {
    await Promise.all(started.map((connector) => connector.stop()));
    await removeFolder(home);
  }

  return { home, folder, connect, remove };
}
