import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import manifest from '../../package.json';
import { DIST, ROOT } from '../support/paths';
import { NOT_SHIPPED, type BuildStep } from './step';

const COPIED = {
  migrations: 'server/migrations',
  catalog: 'catalog',
  cmaps: 'node_modules/pdfjs-dist/cmaps',
};

async function removeOldOutput(): Promise<void> {
  const names = [...(await glob('*.js', { cwd: DIST })), 'workers', ...Object.keys(COPIED)];
  await Promise.all(names.map((name) => rm(path.join(DIST, name), { recursive: true, force: true })));
}

async function bundle(): Promise<void> {
  const workers = await glob('server/src/**/*.worker.ts', { cwd: ROOT, ignore: NOT_SHIPPED });
  await build({
    absWorkingDir: ROOT,
    entryPoints: [
      { in: 'scripts/aiteam.ts', out: 'aiteam' },
      ...workers.map((file) => ({ in: file, out: `workers/${path.basename(file, '.worker.ts')}` })),
    ],
    outdir: DIST,
    bundle: true,
    // Chunks sit beside the entry, so assets are found from `import.meta.url` in any of them.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The package depends only on what cannot be bundled: native code and wasm.
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS libraries expect `require` and `__dirname`.
    define: { BUNDLED: 'true', __dirname: 'import.meta.dirname', __filename: 'import.meta.filename' },
    banner: {
      js: "import { createRequire as __createRequire } from 'node:module'; const require = __createRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

export const serverStep: BuildStep = {
  name: 'server',
  progress: 'Building the server…',
  inputs: ['{server,connector,contract,catalog}/**', 'scripts/aiteam.ts', 'package.json'],
  output: 'aiteam.js',
  async run() {
    await removeOldOutput();
    await bundle();
    for (const [name, source] of Object.entries(COPIED)) {
      await cp(path.join(ROOT, source), path.join(DIST, name), { recursive: true });
    }
  },
};
