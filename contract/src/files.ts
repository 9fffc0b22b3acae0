import * as z from 'zod';
import { endpoint } from './endpoint';
import { QueryFlag } from './fields';

/** What makes a link work without a token. */
export const SignedQuery = z.object({
  expires: z.coerce.number(),
  signature: z.string().regex(/^[\w-]{43}$/),
});
export type SignedQuery = z.infer<typeof SignedQuery>;

export const fileApi = {
  download: endpoint({
    method: 'GET',
    path: '/files/{id}',
    summary: 'A stored file, by the signed link that another route gave you. Supports ranges',
    access: 'public',
    query: SignedQuery.extend({
      name: z.string(),
      type: z.string(),
      download: QueryFlag.optional().describe('Save an image or video instead of showing it'),
    }),
  }),
};
