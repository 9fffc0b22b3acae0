import path from 'node:path';
import getPort from 'get-port';
import { BUILT_COMMAND } from './paths';
import { startService, type Service } from './service';

export type Settings = Record<string, string>;

/**
 * Runs `aiteam serve` on a free port with its data in `folder`. It sees only the given settings,
 * so a developer's own database, model key or `.env` is never touched. `url` is its loopback origin.
 */
export async function startBuiltServer(
  folder: string,
  settings: Settings = {},
  command: string = BUILT_COMMAND,
): Promise<Service> {
  // A public server prints its public address, so it cannot tell us which port it got.
  const isPublic = Boolean(settings.PUBLIC_URL);
  const port = settings.PORT ?? String(isPublic ? await getPort() : 0);
  return startService(process.execPath, [command, 'serve'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: port, DATA_DIR: path.join(folder, 'data'), ...settings },
    readyAt(output) {
      const printed = /AI Team is running at (\S+)\/app/.exec(output)?.[1];
      return printed && (isPublic ? `http://127.0.0.1:${port}` : printed);
    },
  });
}
