import type { Excerpt } from '@aiteam/contract/search';
import { cutText, foldText, shorten } from '@aiteam/contract/text';
import { and, eq, or, sql } from 'drizzle-orm';
import { pageOf } from '../extraction/passages';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { excerptOf } from '../search/excerpt';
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
/** Past this many matching passages a word is too common to rank by. */
const MOST_COUNTED = 1000;
const QUOTE_LENGTH = 500;
const LEAD = 100;
const SENTENCE = /[^]+?(?:\n+|[.!?] +|[。！？]|$)/g;

function quoteFrom(passage: string, query: string): string {
  const terms = [...termsOf(foldText(query))].map(([term]) => term);
  let best = { score: 0, start: 0 };
  for (const { 0: sentence, index } of passage.matchAll(SENTENCE)) {
    const folded = foldText(sentence);
    const places = terms.map((term) => folded.indexOf(term)).filter((place) => place >= 0);
    if (places.length <= best.score) continue;
    // In a very long sentence, start at a word shortly before the match.
    const lead = Math.min(...places) - LEAD;
    const skipped = lead > 0 ? sentence.lastIndexOf(' ', lead) + 1 || cutText(sentence, lead).length : 0;
    best = { score: places.length, start: index + skipped };
    if (best.score === terms.length) break;
  }
  return shorten(passage.slice(best.start).trim(), QUOTE_LENGTH);
}

type Match = { id: string; position: number };

/**
 * Files whose name matches come first, then those with the most matching passages, then the newest.
 * Counting a word that is on every page would read them all, so for it the newest files are taken.
 */
async function bestFiles(ctx: Context, shelf: Shelf, tsquery: string): Promise<Match[]> {
  const isSearched = and(isVisibleOn(ctx, shelf), isKind('file'));
  const isNamed = sql`name_tokens @@ ${tsquery}::tsquery`;
  const holdsWords = sql`tokens @@ ${tsquery}::tsquery`;

  const { rows: ranked } = await ctx.db.execute<Match & { counted: number }>(sql`
    select id, coalesce(min(position), 0) as position, (sum(count(position)) over ())::integer as counted from (
      (select id, version_id, null::integer as position from ${agentFiles} where ${isSearched} and ${isNamed})
      union all
      (select id, version_id, position from ${agentFiles} join ${passages} using (content_key)
        where ${isSearched} and ${holdsWords} limit ${MOST_COUNTED})
    ) as matches
    group by id, version_id
    order by bool_or(position is null) desc, count(*) desc, version_id desc limit ${MOST_HITS}`);
  if ((ranked[0]?.counted ?? 0) < MOST_COUNTED) return ranked;

  // `offset 0` keeps the planner to this order, so that it stops at the last file that it needs.
  const { rows: newest } = await ctx.db.execute<Match>(sql`
    select id, coalesce(position, 0) as position from (
      select id, version_id, content_key, ${isNamed} as is_named from ${agentFiles} where ${isSearched}
      order by is_named desc, version_id desc offset 0
    ) as files
    left join lateral (
      select position from (
        select position, tokens from ${passages} where content_key = files.content_key order by position offset 0
      ) as own where ${holdsWords} limit 1
    ) as first_match on true
    where is_named or position is not null
    order by is_named desc, version_id desc limit ${MOST_HITS}`);
  return newest;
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

/** For people: a shorter piece of the quote, with the matches marked. */
export const excerptFrom = ({ quote }: Hit, query: string): Excerpt =>
  excerptOf(cutText(quote, LEAD * 3), query);
