import type { FileHandle } from 'node:fs/promises';

/** Shorter than asked for where the file ends. */
export async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

export async function writeAt(file: FileHandle, position: number, bytes: Buffer): Promise<void> {
  await file.write(bytes, 0, bytes.length, position);
}
