import { open, type FileHandle } from 'node:fs/promises';
import { eraseGpsDirectory, EXIF_START } from './exif';
import { writeAt } from './file-bytes';
import { resealPng } from './png';

const WINDOW_BYTES = 64 * 1024;
/** Longer than any match, so that each lies whole in some window. */
const OVERLAP_BYTES = 512;
const MOST_EXIF_BLOCKS = 32;

/** Each ends in a group that holds coordinates, with the byte that overwrites them. */
const COORDINATES = [
  // XMP, as an attribute or an element.
  {
    pattern: /:gps(?:lat|long|alt|dest|coord)\w{0,20}(?:\s?=\s?["']|>)([^\s"'<>][^"'<>]{0,99})(?=["'<])/gi,
    filler: ' ',
  },
  // ISO 6709, which iOS and Android write into videos.
  { pattern: /([+-]\d{1,2}\.\d{2,15}[+-]\d{1,3}\.\d{2,15}(?:[+-][\d.]{1,20})?\/)/g, filler: ' ' },
  // The location box of 3GPP: a language, a name and a role, then three numbers.
  { pattern: /loci\0{4}..[^\0]{0,200}\0.(.{12})/gs, filler: 0 },
];

/** Overwrites the coordinates that a pattern can find, and returns where EXIF blocks may start. */
async function sweep(file: FileHandle): Promise<Set<number>> {
  const exifStarts = new Set<number>();
  const window = Buffer.alloc(WINDOW_BYTES);
  for (let position = 0; ; position += WINDOW_BYTES - OVERLAP_BYTES) {
    const { bytesRead } = await file.read(window, 0, WINDOW_BYTES, position);
    const text = window.toString('latin1', 0, bytesRead);
    let changed = false;
    for (const { pattern, filler } of COORDINATES) {
      for (const { 0: match, 1: value = '', index } of text.matchAll(pattern)) {
        window.fill(filler, index + match.length - value.length, index + match.length);
        changed = true;
      }
    }
    if (changed) await writeAt(file, position, window.subarray(0, bytesRead));
    for (const { index } of text.matchAll(EXIF_START)) {
      if (exifStarts.size < MOST_EXIF_BLOCKS) exifStarts.add(position + index);
    }
    if (bytesRead < WINDOW_BYTES) return exifStarts;
  }
}

/**
 * Erases the coordinates from a stored photo or video. They are overwritten where they lie, so the picture,
 * its other metadata and the file's size stay as they were, in any format and with no re-encoding.
 */
export async function eraseLocation(path: string, mimeType: string): Promise<void> {
  if (!/^(image|video)\//.test(mimeType)) return;
  const file = await open(path, 'r+');
  try {
    for (const start of await sweep(file)) await eraseGpsDirectory(file, start);
    if (/^image\/a?png$/.test(mimeType)) await resealPng(file);
    await file.datasync();
  } finally {
    await file.close();
  }
}
