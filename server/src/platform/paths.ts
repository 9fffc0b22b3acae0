import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Defined by the build, which puts the assets beside the bundle. */
declare const BUNDLED: true | undefined;
const isBundled = typeof BUNDLED !== 'undefined';

const locate = (inBundle: string, inSource: string): string =>
  fileURLToPath(new URL(isBundled ? inBundle : inSource, import.meta.url));

export const assetDirs = {
  migrations: locate('./migrations', '../../migrations'),
  catalog: locate('./catalog', '../../../catalog'),
  cmaps: locate('./cmaps', '../../../node_modules/pdfjs-dist/cmaps'),
  web: locate('./web', '../../../dist/web'),
};

const bundleOf = (source: URL): URL =>
  new URL(`./workers/${basename(source.pathname, '.worker.ts')}.js`, import.meta.url);

/** Starts a `*.worker.ts` file: its bundle in a build, or the source itself through tsx. */
export function startWorker(source: URL, options: WorkerOptions): Worker {
  if (isBundled) return new Worker(bundleOf(source), options);
  const load = `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${JSON.stringify(source.href)})))`;
  return new Worker(load, { ...options, eval: true, execArgv: [] });
}

/** The same in a process of its own, for work whose memory must be capped. It gets none of our settings. */
export function forkWorker(source: URL, args: string[]): ChildProcess {
  const options: ForkOptions = {
    env: { PATH: process.env.PATH },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  };
  if (isBundled) return fork(bundleOf(source), args, { ...options, execArgv: [] });
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));
  return fork(source, args, { ...options, execArgv: ['--import', tsx.href] });
}
