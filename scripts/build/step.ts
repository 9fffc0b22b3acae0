import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { glob } from 'tinyglobby';
import { DIST, ROOT } from '../support/paths';

export interface BuildStep {
  name: string;
  progress: string;
  /** Globs, from the root, of everything that the output depends on. */
  inputs: string[];
  /** A file that the step leaves in dist. */
  output: string;
  run: () => Promise<void>;
}

const STAMPS = path.join(DIST, '.stamps');
export const NOT_SHIPPED = ['**/{node_modules,testing,__mocks__}/**', '**/*.test.{ts,tsx}'];

async function fingerprint(inputs: string[]): Promise<string> {
  const files = await glob([...inputs, 'package-lock.json', 'scripts/build/**'], {
    cwd: ROOT,
    ignore: NOT_SHIPPED,
  });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(`${file}\0`).update(readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

/** Progress goes to stderr, because `npm pack` prints its result on stdout. */
export async function runIfStale({ name, progress, inputs, output, run }: BuildStep): Promise<void> {
  const stamp = path.join(STAMPS, name);
  const wanted = await fingerprint(inputs);
  const isBuilt = existsSync(stamp) && existsSync(path.join(DIST, output));
  if (isBuilt && readFileSync(stamp, 'utf8') === wanted) return;

  console.error(progress);
  await rm(stamp, { force: true });
  await mkdir(STAMPS, { recursive: true });
  await run();
  await writeFile(stamp, wanted);
}
