import type { Endpoint, ParamsOf, ResponseOf } from '@aiteam/contract/endpoint';
import type * as z from 'zod';
import { warnBeforeUnload } from '@/platform/unload';
import { ApiError } from './errors';
import { send, type Call, type Part } from './request';

/** A browser's file, or one on a phone, which React Native streams from its `uri`. */
export type UploadFile = File | { uri: string; name: string; type: string; size?: number };

type UploadEndpoint = Endpoint & Required<Pick<Endpoint, 'upload'>>;

interface Transfer {
  file: UploadFile;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export async function upload<E extends UploadEndpoint>(
  endpoint: E,
  input: Transfer & Part<'params', ParamsOf<E>> & Part<'fields', z.input<E['upload']['fields']>>,
): Promise<ResponseOf<E>> {
  const { params, fields = {}, file, onProgress, signal } = input as Transfer & Call & { fields?: object };
  const { maxBytes } = endpoint.upload;
  if ((file.size ?? 0) > maxBytes) throw new ApiError('too_large', { maxBytes });

  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) body.append(name, String(value));
  }
  // React Native percent-encodes the name of a part, so the real one goes as a field.
  body.append('fileName', file.name);
  // The server reads the fields before it accepts the file, so the file goes last.
  body.append('file', file as File);

  return send<ResponseOf<E>>(
    endpoint,
    { params, body, signal },
    {
      timeout: 0,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
    },
  ).finally(warnBeforeUnload());
}
