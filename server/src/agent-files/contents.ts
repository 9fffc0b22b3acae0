import { readFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { and, eq, gte, lt, notExists } from 'drizzle-orm';
import { extractText } from '../extraction/extract';
import { countPages, positionsOf } from '../extraction/passages';
import type { FileToRead } from '../extraction/read';
import { transact, type Context } from '../platform/context';
import { isAnyOf, when } from '../platform/database/columns';
import { decodeText } from '../platform/decode-text';
import { filePath, removeFiles, storeFile } from '../platform/storage';
import { contents, passages, versions, type ContentRow } from './tables';

export type Commit = <T>(work: (ctx: Context) => Promise<T>) => Promise<T>;

export interface NewContent extends Omit<FileToRead, 'path'> {
  content: Readable | Uint8Array;
  /** Stands in for `transact`. A run passes its step's, so that nothing is written after Stop. */
  commit?: Commit;
}

/**
 * Stores bytes and reads their text, then runs `use` in the transaction that records them. If that fails,
 * nothing stays. Call it outside a transaction.
 */
export async function withContent<T>(
  ctx: Context,
  { fileName, isText, content, commit = (work) => transact(ctx, work) }: NewContent,
  use: (ctx: Context, contentKey: string) => Promise<T>,
): Promise<T> {
  const { key, sizeBytes } = await storeFile(ctx, content);
  try {
    const { passages: pieces, ...facts } = await extractText({ path: filePath(ctx, key), fileName, isText });
    const rows = pieces.map((piece, position) => ({ contentKey: key, position, ...piece }));
    return await commit(async (ctx) => {
      await ctx.db.insert(contents).values({ key, sizeBytes, pageCount: countPages(pieces), ...facts });
      if (rows.length > 0) await ctx.db.insert(passages).values(rows);
      return use(ctx, key);
    });
  } catch (error) {
    removeFiles(ctx, [key]);
    throw error;
  }
}

/** Deletes the contents that no version names any more, among `keys` or among all. */
export async function dropUnusedContents(ctx: Context, keys?: string[]): Promise<void> {
  const users = ctx.db
    .select({ id: versions.id })
    .from(versions)
    .where(eq(versions.contentKey, contents.key));
  const dropped = await ctx.db
    .delete(contents)
    .where(
      and(
        when(keys, (some) => isAnyOf(contents.key, some)),
        notExists(users),
      ),
    )
    .returning({ key: contents.key });
  removeFiles(
    ctx,
    dropped.map(({ key }) => key),
  );
}

export async function pageText(ctx: Context, { key }: ContentRow, page: number): Promise<string> {
  const [from, to] = positionsOf(page);
  const rows = await ctx.db
    .select({ text: passages.text })
    .from(passages)
    .where(and(eq(passages.contentKey, key), gte(passages.position, from), lt(passages.position, to)))
    .orderBy(passages.position);
  return rows.map(({ text }) => text).join('');
}

/** The whole of an editable file, with its own line ends. */
export const sourceText = async (ctx: Context, { key }: ContentRow): Promise<string> =>
  decodeText(await readFile(filePath(ctx, key)));
