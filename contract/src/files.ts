import * as z from 'zod';
import { endpoint } from './endpoint';
import { QueryFlag } from './fields';

export const fileApi = {
  download: endpoint({
    method: 'GET',
    path: '/files/{id}',
    summary: 'A stored file, by the signed link that another route gave you. Supports ranges',
    access: 'public',
    query: z.object({
      name: z.string(),
      type: z.string(),
      expires: z.coerce.number(),
      signature: z.string().regex(/^[\w-]{43}$/),
      download: QueryFlag.optional().describe('Save an image or video instead of showing it'),
    }),
  }),
};
