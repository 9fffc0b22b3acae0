import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readConfig } from './platform/config';
import { startServer } from './server';
import { useServer } from './testing/server';
import { createStorage } from './testing/storage';

const server = useServer();

async function spareSettings() {
  const { settings, remove } = await createStorage();
  onTestFinished(remove);
  return settings;
}

it.each([
  [{ PORT: 'eighty' }, 'Bad setting PORT: must be a whole number from 0 to 65535'],
  [{ DATABASE_URL: 'mysql://localhost/team' }, 'Bad setting DATABASE_URL: must be a postgres:// address'],
  [{ PUBLIC_URL: 'team.example.com' }, 'Bad setting PUBLIC_URL: must be an http or https address'],
])('names the bad setting in %o', (settings, message) => {
  expect(() => readConfig(settings)).toThrow(message);
});

it('names a busy port', async () => {
  const PORT = new URL(server.url).port;
  await expect(startServer(readConfig({ ...(await spareSettings()), PORT }))).rejects.toThrow(
    `Port ${PORT} is in use`,
  );
});

it('leaves a data folder from a newer release untouched', async () => {
  const settings = await spareSettings();
  await writeFile(join(settings.DATA_DIR, 'aiteam.json'), JSON.stringify({ format: 999, secret: 's' }));
  const before = await readdir(settings.DATA_DIR);
  await expect(startServer(readConfig({ ...settings, PORT: '0' }))).rejects.toThrow('newer release');
  expect(await readdir(settings.DATA_DIR)).toEqual(before);
});
