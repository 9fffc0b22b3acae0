import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import iconv from 'iconv-lite';
import { expect, it, onTestFinished } from 'vitest';
import { BUILT_COMMAND } from '../../scripts/support/paths';
import { makeScratchFolder, removeFolder } from '../../scripts/support/service';

async function commandFolder() {
  const cwd = await makeScratchFolder('settings');
  onTestFinished(() => removeFolder(cwd));
  const errorOf = async (env: Record<string, string>, ...args: string[]) =>
    (await execa(process.execPath, [BUILT_COMMAND, ...args], { cwd, env, extendEnv: false, reject: false }))
      .stderr;
  return { cwd, errorOf };
}

const SETTING = 'DATA_DIR=/nowhere/données\n';

it.each([
  ['a byte order mark', `\ufeff${SETTING}`],
  ['UTF-16, as PowerShell writes it', iconv.encode(SETTING, 'utf16le', { addBOM: true })],
  ['an indented comment', `PORT=1\n  # Where the team is kept\n${SETTING}`],
  ['a line of spaces', `PORT=1\n  \n${SETTING}`],
  ['a space after an empty setting', `SMTP_URL= \n${SETTING}`],
])('reads every setting of a .env with %s', async (_, content) => {
  const { cwd, errorOf } = await commandFolder();
  await writeFile(join(cwd, '.env'), content);
  expect(await errorOf({}, 'backup', 'team.zip')).toContain('données. Check DATA_DIR');
});

it("prefers the environment to .env, and .env to a checkout's data folder", async () => {
  const { cwd, errorOf } = await commandFolder();
  const checkout = { CHECKOUT_DATA_DIR: 'in-checkout' };
  expect(await errorOf(checkout, 'backup', 'team.zip')).toContain('in-checkout');
  await writeFile(join(cwd, '.env'), SETTING);
  expect(await errorOf(checkout, 'backup', 'team.zip')).toContain('données');
  expect(await errorOf({ DATA_DIR: 'chosen' }, 'backup', 'team.zip')).toContain('chosen');
});

it("takes no notice of a folder named .env, such as Python's", async () => {
  const { cwd, errorOf } = await commandFolder();
  await mkdir(join(cwd, '.env'));
  expect(await errorOf({ PORT: 'x' }, 'serve')).toMatch(/^Bad setting PORT[^\n]*$/);
});

it("names a connector's credential that cannot be read, in one line", async () => {
  const { cwd, errorOf } = await commandFolder();
  await writeFile(join(cwd, '.aiteam'), '');
  expect(await errorOf({ HOME: cwd }, 'connect')).toMatch(/^ENOTDIR[^\n]*connector\.json'$/);
});
