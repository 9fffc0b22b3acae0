import { execFileSync } from 'node:child_process';
import {
  chmod,
  link,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  realpath,
  rm,
  stat,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { limits } from '@aiteam/contract/limits';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { Folder } from './folder';

let top: string;
let root: string;
let folder: Folder;

beforeEach(async () => {
  top = await realpath(await mkdtemp(join(tmpdir(), 'aiteam-folder-')));
  root = join(top, 'project');
  await mkdir(join(root, '.aiteam'), { recursive: true });
  await mkdir(join(top, 'project-private'));
  await writeFile(join(top, 'project-private/diary'), 'secret');
  await writeFile(join(root, '.aiteam/connector.json'), 'secret');
  await symlink(join(top, 'project-private'), join(root, 'out'));
  await symlink(join(top, 'project-private/diary'), join(root, 'shortcut'));
  await symlink(join(top, 'project-private/new'), join(root, 'dangling'));
  await symlink(join(root, '.aiteam'), join(root, 'settings'));
  await link(join(top, 'project-private/diary'), join(root, 'hard'));
  folder = new Folder(root, join(root, '.aiteam'));
});
afterEach(() => rm(top, { recursive: true }));

async function expectNothingChanged() {
  expect((await readdir(top)).sort()).toEqual(['project', 'project-private']);
  expect(await readdir(join(top, 'project-private'))).toEqual(['diary']);
  expect(await readFile(join(top, 'project-private/diary'), 'utf8')).toBe('secret');
  expect(await readFile(join(root, '.aiteam/connector.json'), 'utf8')).toBe('secret');
}

test.each([
  ['../project-private/diary', /outside/],
  ['out/diary', /outside/],
  ['out/deep/new', /outside/],
  ['shortcut', /outside/],
  ['dangling', /leads nowhere/],
  ['dangling/child', /leads nowhere/],
  ['hard', /hard link/],
  ['.aiteam/connector.json', /credential/],
  ['settings/connector.json', /credential/],
])('%s is neither read nor written', async (path, reason) => {
  await expect(folder.read(path)).rejects.toThrow(reason);
  await expect(folder.write(path, 'changed')).rejects.toThrow(reason);
  await expectNothingChanged();
});

test('nothing outside is listed', async () => {
  for (const path of ['..', 'out', top]) await expect(folder.list(path)).rejects.toThrow(/outside/);
});

test('no mix of parts gets out', async () => {
  const parts = [
    '..',
    '.',
    '',
    'out',
    'shortcut',
    'dangling',
    'hard',
    'settings',
    'project',
    'project-private',
  ];
  const paths = fc.array(fc.constantFrom(...parts, 'diary', 'connector.json'), {
    minLength: 1,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(paths, async (segments) => {
      const path = `./${segments.join('/')}`;
      expect((await folder.read(path).catch(() => undefined))?.content).not.toBe('secret');
      await folder.write(path, 'changed').catch(() => undefined);
    }),
    { seed: 1, numRuns: 300 },
  );
  await expectNothingChanged();
});

test('files inside are written, replaced, listed and read, also through a link that stays inside', async () => {
  await folder.write('..notes/한글.md', 'a longer first text');
  await folder.write(join(root, '..notes/한글.md'), 'café');
  await symlink(join(root, '..notes'), join(root, 'alias'));
  expect(await folder.read('alias/한글.md')).toEqual({ content: 'café', truncated: false });
  expect((await folder.list('.')).entries).toContain('..notes/');
});

test('a long file is cut, and a binary file or a pipe is refused', async () => {
  await writeFile(join(root, 'long'), '😀'.repeat(limits.computerFileText + 1));
  expect(await folder.read('long')).toEqual({
    content: '😀'.repeat(limits.computerFileText),
    truncated: true,
  });
  await writeFile(join(root, 'binary'), Buffer.from([1, 0, 2]));
  await expect(folder.read('binary')).rejects.toThrow(/not UTF-8 text/);
  await writeFile(join(root, 'legacy'), 'café au lait', 'latin1');
  await expect(folder.read('legacy')).rejects.toThrow(/not UTF-8 text/);
  execFileSync('mkfifo', [join(root, 'pipe')]);
  await expect(folder.read('pipe')).rejects.toThrow(/not a regular file/);
});

test.runIf(process.platform === 'linux')(
  'keeps a file whole on a full disk, and keeps its mode',
  async () => {
    const script = join(root, 'build.sh');
    await writeFile(script, 'old');
    await chmod(script, 0o775);
    const before = await readdir(root);
    const limitFiles = (bytes: string) =>
      execFileSync('prlimit', [`--pid=${process.pid}`, `--fsize=${bytes}:`]);

    limitFiles('4');
    const writing = folder.write('build.sh', 'much longer').finally(() => limitFiles('unlimited'));
    await expect(writing).rejects.toThrow(/EFBIG/);
    expect([await readFile(script, 'utf8'), await readdir(root)]).toEqual(['old', before]);

    await folder.write('build.sh', 'new');
    expect([await readFile(script, 'utf8'), (await stat(script)).mode & 0o777]).toEqual(['new', 0o775]);
  },
);
