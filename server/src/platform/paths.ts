import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Defined by the build, which puts the assets beside the bundle. */
declare const BUNDLED: true | undefined;
const isBundled = typeof BUNDLED !== 'undefined';

const locate = (inBundle: string, inSource: string): string =>
  fileURLToPath(new URL(isBundled ? inBundle : inSource, import.meta.url));

export const assetDirs = {
  migrations: locate('./migrations', '../../migrations'),
  catalog: locate('./catalog', '../../../catalog'),
  web: locate('./web', '../../../dist/web'),
};

/** Starts a `*.worker.ts` file: its bundle in a build, or the source itself through tsx. */
export function startWorker(source: URL, options: WorkerOptions): Worker {
  if (isBundled) {
    const name = basename(source.pathname, '.worker.ts');
    return new Worker(new URL(`./workers/${name}.js`, import.meta.url), options);
  }
  const load = `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${JSON.stringify(source.href)})))`;
  return new Worker(load, { ...options, eval: true, execArgv: [] });
}
