import getPort from 'get-port';
import which from 'which';
import { aptInstall } from './debian';
import { inScratchFolder, startService, type Service } from './service';

/** Starts a throwaway Redis on loopback, which keeps nothing on disk. */
export async function startRedis(): Promise<Service> {
  if (!(await which('redis-server', { nothrow: true }))) await aptInstall('redis-server');
  const port = await getPort({ host: '127.0.0.1' });
  return inScratchFolder('redis', (folder) =>
    startService('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', ''], {
      cwd: folder,
      readyAt: (output) => output.includes('Ready to accept connections') && `redis://127.0.0.1:${port}`,
    }),
  );
}
