import { closeSync, fsyncSync, openSync } from 'node:fs';

/** Makes a folder's list of names survive a power cut. */
export function syncFolder(path: string): void {
  // Windows cannot open a folder for syncing.
  if (process.platform === 'win32') return;
  const descriptor = openSync(path, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
