import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { SetupError } from './errors';
import { newId, newSecret } from './ids';

/** Raised when a release changes the folder in a way that older releases cannot read. */
const FORMAT = 1;

const Manifest = z.object({ format: z.int(), secret: z.string() });

/** Creates the data folder or checks that this release can read it, and returns its signing secret. */
export async function openDataFolder(dir: string): Promise<{ secret: string }> {
  const path = join(dir, 'aiteam.json');
  let manifest: z.infer<typeof Manifest>;
  try {
    if (!existsSync(path)) await createManifest(dir, path);
    manifest = Manifest.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch (error) {
    const cause = error instanceof Error && 'code' in error ? String(error.code) : 'aiteam.json is damaged';
    throw new SetupError(`Cannot use the data folder ${dir} (${cause}). Check DATA_DIR.`);
  }
  if (manifest.format > FORMAT) {
    throw new SetupError(`The data folder ${dir} was written by a newer release. Upgrade to open it.`);
  }
  return manifest;
}

async function createManifest(dir: string, path: string): Promise<void> {
  await mkdir(dir, { recursive: true, mode: 0o700 });
  const draft = `${path}.${newId()}`;
  await writeFile(draft, JSON.stringify({ format: FORMAT, secret: newSecret() }), {
    mode: 0o600,
    flush: true,
  });
  // A link appears whole and never replaces, so processes that start together agree on one secret.
  await link(draft, path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error;
  });
  await rm(draft);
}
