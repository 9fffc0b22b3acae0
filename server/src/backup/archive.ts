import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { SetupError } from '../platform/errors';
import { BATCH_BYTES, FILE_ENTRY, MANIFEST, Manifest, tableEntry } from './format';

/** A backup that is being read. Whatever it gives has passed its checksum by the time that it ends. */
export class Archive {
  manifest!: Manifest;
  private readonly entries = new Map<string, Entry>();

  private constructor(
    private readonly path: string,
    private readonly zip: ZipFile,
  ) {}

  static async open(path: string): Promise<Archive> {
    let archive: Archive | undefined;
    try {
      archive = new Archive(path, await openPromise(path, { autoClose: false }));
      for await (const entry of archive.zip.eachEntry()) archive.entries.set(entry.fileName, entry);
      archive.manifest = Manifest.parse(await json(archive.read(MANIFEST)));
      return archive;
    } catch (error) {
      archive?.close();
      if (error instanceof Error && 'path' in error) throw error;
      throw new SetupError(`${path} is not a whole backup made by "aiteam backup".`);
    }
  }

  get files(): string[] {
    const deleted = new Set(this.manifest.deletedMeanwhile);
    return [...this.entries.keys()].filter((name) => FILE_ENTRY.test(name) && !deleted.has(name));
  }

  async *read(name: string): AsyncGenerator<Buffer> {
    const damaged = new SetupError(`${this.path} is damaged at ${name}.`);
    const entry = this.entries.get(name);
    if (!entry) throw damaged;
    let checksum = 0;
    try {
      for await (const chunk of (await this.zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
    } catch {
      throw damaged;
    }
    if (checksum !== entry.crc32) throw damaged;
  }

  /** Reads everything once, so that a damaged backup is refused before anything is written. */
  async verify(): Promise<void> {
    for (const name of [...this.manifest.tables.map(tableEntry), ...this.files])
      await finished(Readable.from(this.read(name)).resume());
  }

  /** The rows of a table, in batches. */
  async *rows(table: string): AsyncGenerator<string[]> {
    let batch: string[] = [];
    let bytes = 0;
    // Split before it is decoded, because newer Nodes also end a line at U+2028, which JSON leaves as it is.
    const input = Readable.from(this.read(tableEntry(table)), { objectMode: false }).setEncoding('latin1');
    for await (const line of createInterface(input)) {
      batch.push(JSON.parse(Buffer.from(line, 'latin1').toString()) as string);
      bytes += line.length;
      if (bytes < BATCH_BYTES) continue;
      yield batch;
      [batch, bytes] = [[], 0];
    }
    if (batch.length > 0) yield batch;
  }

  close(): void {
    this.zip.close();
  }
}
