import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, line, listOf, pageQuery } from './fields';
import { limits } from './limits';
import { Message } from './messages';

export const SearchText = line(limits.searchQuery, limits.searchQueryMin);

export const Excerpt = z.object({
  snippet: z.string(),
  highlights: z.array(z.object({ start: Count, end: Count })).describe('UTF-16 offsets into `snippet`'),
});
export type Excerpt = z.infer<typeof Excerpt>;

export const SearchResult = Excerpt.extend({ message: Message });
export type SearchResult = z.infer<typeof SearchResult>;

export const searchApi = {
  messages: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/search',
    summary: 'Messages that hold every word, or a word that starts with it, newest first',
    query: pageQuery(Id).extend({ q: SearchText, channelId: Id.optional() }),
    response: listOf(SearchResult),
  }),
};
