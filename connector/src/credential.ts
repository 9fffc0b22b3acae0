import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import * as z from 'zod';
import { ignoreMissing, Refusal } from './refusal';

const Credential = z.object({ server: z.url(), token: z.string(), folder: z.string() });
export type Credential = z.infer<typeof Credential>;

/** Windows has no file modes. There, a user's home folder is what keeps other users out. */
export const credentialFolder = (): string => path.join(homedir(), '.aiteam');
const credentialFile = (): string => path.join(credentialFolder(), 'connector.json');

export async function loadCredential(): Promise<Credential | undefined> {
  const saved = await readFile(credentialFile(), 'utf8').catch(ignoreMissing);
  if (saved === undefined) return undefined;
  try {
    return Credential.parse(JSON.parse(saved));
  } catch {
    throw new Refusal(`${credentialFile()} is damaged. Link this computer again with --relink.`);
  }
}

export async function saveCredential(credential: Credential): Promise<void> {
  await mkdir(credentialFolder(), { recursive: true, mode: 0o700 });
  // A mode applies only to a new file.
  await rm(credentialFile(), { force: true });
  await writeFile(credentialFile(), JSON.stringify(credential), { mode: 0o600, flag: 'wx' });
}

/** Leaves it alone if another connector has since linked this computer afresh. */
export async function forgetCredential({ token }: Credential): Promise<void> {
  if ((await loadCredential())?.token === token) await rm(credentialFile());
}
