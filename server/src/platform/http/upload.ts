import { Readable } from 'node:stream';
import type { Endpoint } from '@aiteam/contract/endpoint';
import { limits } from '@aiteam/contract/limits';
import { cutText } from '@aiteam/contract/text';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { AppError, invalidField, parseInput } from '../errors';

type UploadEndpoint = Endpoint & Required<Pick<Endpoint, 'upload'>>;

export interface Upload<Fields> {
  fields: Fields;
  fileName: string;
  /** Fails with `too_large` past the endpoint's limit. Check access before you read it. */
  content: Readable;
}

/** More than the fields and boundaries around a file can need. */
const ENVELOPE_BYTES = 64 * 1024;

const tooLarge = (limit: number): AppError =>
  new AppError('too_large', `A file can be at most ${limit} bytes`, { limit });
const malformed = (): AppError => invalidField('file', 'Send the fields, then one whole part named "file"');

/** A name that is safe to store, show and offer as a download. */
function cleanFileName(name = ''): string {
  const plain = name.normalize('NFC').replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}/\\]/gu, '');
  return cutText(plain.trim(), limits.fileName) || 'file';
}

async function* chunksOf({ file }: MultipartFile, maxBytes: number): AsyncGenerator<Buffer> {
  file.once('limit', () => file.destroy());
  try {
    yield* file;
  } catch {
    throw file.truncated ? tooLarge(maxBytes) : malformed();
  }
  if (file.truncated) throw tooLarge(maxBytes);
}

/** Reads an upload as far as the start of its file. */
export async function receiveUpload<E extends UploadEndpoint>(
  request: FastifyRequest,
  { upload: { fields, maxBytes } }: E,
): Promise<Upload<z.output<E['upload']['fields']>>> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge(maxBytes);
  const options = { limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 4096 } };
  const part = await request.file(options).catch(() => undefined);
  if (part?.fieldname !== 'file') throw malformed();

  const given = Object.entries(part.fields).map(([name, field]) => [
    name,
    field && 'value' in field ? field.value : field,
  ]);
  // React Native percent-encodes the name of a part, so the app sends the real one as a field.
  const { fileName, ...values } = Object.fromEntries(given) as Record<string, unknown>;
  return {
    fields: parseInput(fields, values) as z.output<E['upload']['fields']>,
    fileName: cleanFileName(typeof fileName === 'string' ? fileName : part.filename),
    content: Readable.from(chunksOf(part, maxBytes), { objectMode: false }),
  };
}
