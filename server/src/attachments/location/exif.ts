import type { FileHandle } from 'node:fs/promises';
import { readAt, writeAt } from './file-bytes';

/** How an EXIF block starts, in either byte order, whichever format holds it. */
export const EXIF_START = /II\*\0|MM\0\*/g;

const ENTRY_BYTES = 12;
const INLINE_BYTES = 4;
const GPS_POINTER_TAG = 0x8825;
const LAST_GPS_TAG = 0x1f;
const LONGEST_GPS_VALUE = 1024;
/** The size of one value, by the number of its type. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

interface Entry {
  tag: number;
  bytes: number;
  /** The value itself if it fits, and otherwise where it is. */
  offset: number;
}

/** Empties the GPS directory of the block at `start`. Bytes that only look like a block are left alone. */
export async function eraseGpsDirectory(file: FileHandle, start: number): Promise<void> {
  const header = await readAt(file, start, 8);
  if (header.length < 8) return;
  const isLittleEndian = header.toString('latin1', 0, 2) === 'II';
  const number = (bytes: Buffer, at: number, size: number): number =>
    isLittleEndian ? bytes.readUIntLE(at, size) : bytes.readUIntBE(at, size);

  async function directoryAt(offset: number): Promise<Entry[]> {
    const count = await readAt(file, start + offset, 2);
    if (count.length < 2) return [];
    const table = await readAt(file, start + offset + 2, number(count, 0, 2) * ENTRY_BYTES);
    return Array.from({ length: table.length / ENTRY_BYTES }, (_, index) => {
      const at = index * ENTRY_BYTES;
      const bytes = (TYPE_BYTES[number(table, at + 2, 2)] ?? 0) * number(table, at + 4, 4);
      return { tag: number(table, at, 2), bytes, offset: number(table, at + 8, 4) };
    });
  }

  async function zero(offset: number, length: number): Promise<void> {
    await writeAt(file, start + offset, (await readAt(file, start + offset, length)).fill(0));
  }

  const first = await directoryAt(number(header, 4, 4));
  const pointer = first.find(({ tag, bytes }) => tag === GPS_POINTER_TAG && bytes === INLINE_BYTES);
  if (!pointer) return;
  const entries = await directoryAt(pointer.offset);
  const known = entries.filter(
    ({ tag, bytes }) => tag <= LAST_GPS_TAG && bytes > 0 && bytes <= LONGEST_GPS_VALUE,
  );
  // A damaged pointer can lead into the picture.
  if (known.length * 2 <= entries.length || entries.length > 2 * LAST_GPS_TAG) return;
  for (const { bytes, offset } of known) if (bytes > INLINE_BYTES) await zero(offset, bytes);
  await zero(pointer.offset, 2 + entries.length * ENTRY_BYTES);
}
