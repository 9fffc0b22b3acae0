import { readFileSync, statSync } from 'node:fs';
import { parse } from 'dotenv';
import { decodeText } from './decode-text';

/**
 * Adds the working folder's `.env` to the environment, whose own values win. Node's own reader silently
 * loses a setting after a byte order mark, an indented comment or a stray space, depending on its version.
 */
export function loadEnvFile(): void {
  if (!statSync('.env', { throwIfNoEntry: false })?.isFile()) return;
  for (const [name, value] of Object.entries(parse(decodeText(readFileSync('.env')))))
    process.env[name] ??= value;
}
