import { cutText, foldText } from '@aiteam/contract/text';
import { and, eq, or, sql } from 'drizzle-orm';
import { pageOf } from '../extraction/passages';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { termsOf, toTsquery } from '../search/tokens';
import { isVisibleOn, type Shelf } from './policy';
import { isKind, selectFiles, type LoadedFile } from './queries';
import { agentFiles, passages } from './tables';

export interface Hit {
  loaded: LoadedFile;
  page: number;
  /** The passage that matched, from its best sentence on. Empty for a file without text. */
  quote: string;
}

const MOST_HITS = 20;
/** Bounds the work for a word that is on every page. One file has at most 1,334 passages. */
const MOST_PASSAGES_COUNTED = 5000;
const QUOTE_LENGTH = 500;
const SENTENCE = /[^]+?(?:\n+|[.!?] +|[。！？]|$)/g;

export function quoteFrom(passage: string, query: string): string {
  const terms = [...termsOf(foldText(query))].map(([term]) => term);
  let best = { score: 0, start: 0 };
  for (const { 0: sentence, index } of passage.matchAll(SENTENCE)) {
    const folded = foldText(sentence);
    const places = terms.map((term) => folded.indexOf(term)).filter((place) => place >= 0);
    if (places.length <= best.score) continue;
    // In a very long sentence, start at a word shortly before the match.
    const lead = Math.min(...places) - QUOTE_LENGTH / 2;
    const skipped = lead > 0 ? sentence.lastIndexOf(' ', lead) + 1 || cutText(sentence, lead).length : 0;
    best = { score: places.length, start: index + skipped };
  }
  const rest = passage.slice(best.start).trim();
  const quote = cutText(rest, QUOTE_LENGTH);
  return quote === rest ? quote : `${quote}…`;
}

/** Files whose name matches come first, then those with the most matching passages, then the newest. */
async function bestFiles(
  ctx: Context,
  shelf: Shelf,
  tsquery: string,
): Promise<{ id: string; position: number }[]> {
  const isSearched = and(isVisibleOn(ctx, shelf), isKind('file'));
  const { rows } = await ctx.db.execute<{ id: string; position: number }>(sql`
    select id, coalesce(min(position), 0) as position from (
      (select id, version_id, null::integer as position from ${agentFiles}
        where ${isSearched} and name_tokens @@ ${tsquery}::tsquery)
      union all
      (select id, version_id, position from ${agentFiles} join ${passages} using (content_key)
        where ${isSearched} and tokens @@ ${tsquery}::tsquery limit ${MOST_PASSAGES_COUNTED})
    ) as matches
    group by id, version_id
    order by bool_or(position is null) desc, count(*) desc, version_id desc limit ${MOST_HITS}`);
  return rows;
}

export async function searchFiles(ctx: Context, shelf: Shelf, query: string): Promise<Hit[]> {
  const tsquery = toTsquery(query);
  const best = tsquery ? await bestFiles(ctx, shelf, tsquery) : [];
  if (best.length === 0) return [];

  const files = await selectFiles(
    ctx,
    shelf,
    isAnyOf(
      agentFiles.id,
      best.map(({ id }) => id),
    ),
  );
  const matched = best.flatMap(({ id, position }) => {
    const loaded = files.find(({ file }) => file.id === id);
    return loaded ? [{ loaded, position, contentKey: loaded.content.key }] : [];
  });
  const wanted = matched.map(({ contentKey, position }) =>
    and(eq(passages.contentKey, contentKey), eq(passages.position, position)),
  );
  const texts = await ctx.db
    .select({ contentKey: passages.contentKey, text: passages.text })
    .from(passages)
    .where(or(sql`false`, ...wanted));
  return matched.map(({ loaded, position, contentKey }) => ({
    loaded,
    page: pageOf(position),
    quote: quoteFrom(texts.find((row) => row.contentKey === contentKey)?.text ?? '', query),
  }));
}
