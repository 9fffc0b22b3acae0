import { realpath, stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import { PairingCode } from '@aiteam/contract/computers';
import { Refusal } from './refusal';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Takes the address as people paste it: with or without a scheme, and with any page of the app after it. */
export function readServer(typed: string, allowHttp: boolean): string {
  const address = typed.trim();
  const hasScheme = address.includes('://');
  const url = URL.parse(hasScheme ? address : `http://${address}`);
  if (!url || !/^https?:$/.test(url.protocol)) throw new Refusal(`"${address}" is not a server's address.`);
  if (url.protocol === 'https:' || LOOPBACK.test(url.hostname)) return url.origin;
  if (!hasScheme) return new URL(`https://${address}`).origin;
  if (allowHttp) return url.origin;
  throw new Refusal(
    `${url.origin} is not encrypted, so anyone on the network could run commands on this computer. ` +
      'Use https, or add --allow-http on a network that you trust.',
  );
}

export function readCode(typed: string): string {
  const code = PairingCode.safeParse(typed.normalize('NFKC').replace(/[\s-]/g, '')).data;
  if (!code) throw new Refusal('A code is 6 digits. Get one in the app, under Members, Computers.');
  return code;
}

/** Takes a path as a file manager copies it, in quotes, or with ~ for the home folder. Returns its real path. */
export async function readFolder(typed: string): Promise<string> {
  const wanted = typed
    .trim()
    .replace(/^(["'])(.*)\1$/, '$2')
    .replace(/^~(?=$|[\\/])/, homedir);
  const real = await realpath(wanted).catch(() => undefined);
  if (!real || !(await stat(real)).isDirectory()) throw new Refusal(`There is no folder at "${wanted}".`);
  return real;
}
