import type { FileHandle } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { readAt, writeAt } from './file-bytes';

const SIGNATURE_BYTES = 8;
const MOST_CHUNKS = 50_000;
const LONGEST_METADATA = 8 * 1024 * 1024;
const METADATA = /^(eXIf|tEXt|iTXt|zTXt)$/;
/** EXIF or XMP that is compressed or spelled in hex, where coordinates cannot be erased one by one. */
const PACKED =
  /^(....Raw profile type (exif|xmp|APP1)|zTXtXML:com\.adobe\.xmp|iTXtXML:com\.adobe\.xmp\0[^\0])/;
/** By the case of its letters, a chunk that every reader skips. */
const UNUSED_TYPE = 'voId';

/** Empties a PNG's packed metadata, and renews the checksums of the rest, which may have been changed. */
export async function resealPng(file: FileHandle): Promise<void> {
  let position = SIGNATURE_BYTES;
  for (let count = 0; count < MOST_CHUNKS; count++) {
    const head = await readAt(file, position, 8);
    if (head.length < 8) return;
    const length = head.readUInt32BE();
    if (METADATA.test(head.toString('latin1', 4)) && length <= LONGEST_METADATA) {
      const chunk = await readAt(file, position + 4, length + 8);
      if (chunk.length < length + 8) return;
      if (PACKED.test(chunk.toString('latin1', 0, 32))) chunk.fill(0).write(UNUSED_TYPE);
      chunk.writeUInt32BE(crc32(chunk.subarray(0, -4)), length + 4);
      await writeAt(file, position + 4, chunk);
    }
    position += length + 12;
  }
}
