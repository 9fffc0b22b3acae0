import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { execa } from 'execa';
import { startBuiltServer } from './support/built-server';
import { runChecks } from './support/checks';
import { checkMainJob } from './support/main-job';
import { ROOT } from './support/paths';
import { makeScratchFolder, removeFolder } from './support/service';

// `npm run` describes this checkout in the environment, and a user's shell would not.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(package|lifecycle|config_local_prefix)/.test(name)),
);
const run = execa({ env, extendEnv: false });

async function pack(folder: string): Promise<string> {
  const { stdout } = await run({ cwd: ROOT })`npm pack --silent --pack-destination ${folder}`;
  return path.join(folder, stdout.trim());
}

async function checkInstall(source: (folder: string) => Promise<string> | string): Promise<void> {
  const folder = await makeScratchFolder('install');
  try {
    await writeFile(path.join(folder, 'package.json'), '{}');
    await run({ cwd: folder })`npm install --no-audit --no-fund ${await source(folder)}`;
    const { stdout } = await run({ cwd: folder })`npx --no -- aiteam --help`;
    assert.match(stdout, /serve/);

    const server = await startBuiltServer(
      folder,
      {},
      path.join(folder, 'node_modules/aiteam/dist/aiteam.js'),
    );
    await checkMainJob(server.url).finally(() => server.stop());
  } finally {
    await removeFolder(folder);
  }
}

const { stdout: commit } = await run({ cwd: ROOT })`git rev-parse HEAD`;
await runChecks({
  'Install from the package': () => checkInstall(pack),
  'Install the last commit from a git URL': () =>
    checkInstall(() => `git+${pathToFileURL(path.resolve(ROOT)).href}#${commit}`),
});
