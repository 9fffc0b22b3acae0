import { randomUUID } from 'node:crypto';
import { chown, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { glob } from 'tinyglobby';
import which from 'which';
import { aptInstall, isRoot } from './debian';
import { inScratchFolder, startService, type Service } from './service';

/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65534, gid: 65534 };

async function findPrograms(): Promise<string | undefined> {
  const debian = await glob('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true });
  const initdb = debian.sort().at(-1) ?? (await which('initdb', { nothrow: true }));
  return initdb ? path.dirname(await realpath(initdb)) : undefined;
}

async function ensurePrograms(): Promise<string> {
  if (!(await findPrograms())) await aptInstall('postgresql');
  const programs = await findPrograms();
  if (!programs) throw new Error("PostgreSQL's initdb is not on PATH.");
  return programs;
}

/** Starts a throwaway PostgreSQL on loopback. `url` signs in as its superuser. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Service> {
  const programs = await ensurePrograms();
  return inScratchFolder('postgres', async (folder) => {
    const password = randomUUID();
    await writeFile(path.join(folder, 'password'), password, { mode: 0o600 });
    if (isRoot)
      for (const name of ['.', 'password']) await chown(path.join(folder, name), NOBODY.uid, NOBODY.gid);

    const locale = process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8';
    const options = { cwd: folder, env: { PATH: process.env.PATH, LC_ALL: locale }, ...(isRoot && NOBODY) };
    await execa(options)`${path.join(programs, 'initdb')} --pgdata=data --username=postgres
      --pwfile=password --auth=scram-sha-256 --encoding=UTF8 --no-sync`;

    const port = await getPort({ host: '127.0.0.1' });
    const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
    const flags = Object.entries(all).map(([name, value]) => `--${name}=${value}`);
    return startService(path.join(programs, 'postgres'), ['-D', 'data', ...flags], {
      ...options,
      // SIGTERM would wait for every client to leave.
      stopSignal: 'SIGINT',
      readyAt: (output) =>
        output.includes('ready to accept connections') &&
        `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    });
  });
}
