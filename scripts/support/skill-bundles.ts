import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export const skillText = (name: string, body = 'Do it well.'): string =>
  `---\nname: ${name}\ndescription: Use for ${name}.\n---\n\n${body}\n`;

/** A zip with these entries, whose names may be ones that no careful writer would allow. */
export async function zipOf(
  entries: Record<string, string | Buffer | { mode: number }>,
): Promise<Buffer<ArrayBuffer>> {
  const zip = new ZipFile();
  const names = Object.entries(entries).map(([name, entry], index) => ({
    name,
    entry,
    standIn: String(index).padEnd(Buffer.byteLength(name), '~'),
  }));
  for (const { entry, standIn } of names) {
    if (typeof entry === 'object' && 'mode' in entry) zip.addBuffer(Buffer.from('target'), standIn, entry);
    else zip.addBuffer(Buffer.from(entry), standIn);
  }
  zip.end();
  const bytes = await buffer(zip.outputStream);
  for (const { name, standIn } of names.reverse())
    for (let at = bytes.indexOf(standIn); at >= 0; at = bytes.indexOf(standIn, at + 1)) bytes.write(name, at);
  return Buffer.from(bytes);
}
