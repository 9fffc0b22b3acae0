import type { AgentFile } from '@aiteam/contract/agent-files';
import { limits } from '@aiteam/contract/limits';
import { countCodePoints } from '@aiteam/contract/text';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { AppError, found, invalidField } from '../platform/errors';
import { sourceText, withContent, type Commit } from './contents';
import { mergeEdits } from './merge';
import { accessShelfToAdd, checkMayChange, type Shelf } from './policy';
import { accessFile, findByName, getFile, versionsOf, type FileAccess, type LoadedFile } from './queries';
import { addFile, addVersion, lockFiles, nameTaken } from './store';
import type { FileRow } from './tables';

type Target = Pick<FileRow, 'kind' | 'fileName'> & { commit?: Commit };

const ATTEMPTS = 5;

const fileChanged = (message: string): AppError => new AppError('file_changed', message);
const withPlainLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');

function checkEditable({ content }: LoadedFile): void {
  if (content.isEditable) return;
  const limit = limits.editableText;
  throw new AppError('not_editable', `Only plain text of at most ${limit} characters can be edited`, {
    limit,
  });
}

export async function editableText(ctx: Context, loaded: LoadedFile): Promise<string> {
  checkEditable(loaded);
  return withPlainLineEnds(await sourceText(ctx, loaded.content));
}

/** Always UTF-8, with the line ends that the file had. Excel misreads a CSV without a byte order mark. */
function encode({ kind, fileName }: Target, text: string, before: string): Uint8Array {
  const limit = kind === 'memory' ? limits.memoryText : limits.editableText;
  const lines = withPlainLineEnds(text);
  if (countCodePoints(lines) > limit)
    throw new AppError(
      'text_too_long',
      `This ${kind} can hold at most ${limit} characters. Make it shorter`,
      { limit },
    );
  const mark = /\.[ct]sv$/i.test(fileName) && /\P{ASCII}/u.test(text) ? '\ufeff' : '';
  return Buffer.from(mark + (before.includes('\r\n') ? lines.replaceAll('\n', '\r\n') : lines));
}

/**
 * Saves what `compose` makes of a file as it stands. Reading a text happens outside the transaction, so if
 * someone saves meanwhile it starts again from their version.
 */
async function revise(
  ctx: Context,
  shelf: Shelf,
  target: Target,
  load: (ctx: Context) => Promise<LoadedFile | undefined>,
  compose: (current: LoadedFile | undefined) => Promise<string> | string,
): Promise<AgentFile> {
  const overtaken = fileChanged('Others keep changing this file. Try again');
  for (let attempt = 1; ; attempt++) {
    const current = await load(ctx);
    const text = await compose(current);
    const content = encode(
      target,
      text,
      current?.content.isEditable ? await sourceText(ctx, current.content) : '',
    );
    try {
      return await withContent(ctx, { ...target, content, isText: true }, async (ctx, contentKey) => {
        await lockFiles(ctx, shelf);
        const latest = await load(ctx);
        if (latest?.version.id !== current?.version.id) throw overtaken;
        // A private run's change to a shared file becomes a copy in its home.
        const isInPlace = latest && (shelf.actor.type === 'person' || latest.file.homeId === shelf.homeId);
        const revision = { fileName: latest?.file.fileName ?? target.fileName, contentKey };
        const id = await (isInPlace
          ? addVersion(ctx, shelf, latest, revision)
          : addFile(ctx, shelf, target.kind, revision));
        return getFile(ctx, shelf.actor, id);
      });
    } catch (error) {
      if (error !== overtaken || attempt === ATTEMPTS) throw error;
    }
  }
}

/** `text` is an edit of an earlier version, to which it adds what has changed since. */
async function rebased(
  ctx: Context,
  current: FileAccess,
  text: string,
  baseVersion: number,
): Promise<string> {
  checkEditable(current);
  if (current.version.number === baseVersion) return text;
  const [base] = await versionsOf(ctx, current, baseVersion);
  const merged = base?.content.isEditable
    ? mergeEdits(await editableText(ctx, base), withPlainLineEnds(text), await editableText(ctx, current))
    : null;
  if (merged !== null) return merged;
  throw fileChanged(`${current.authorName} changed the same lines, in version ${current.version.number}`);
}

export async function editFile(
  ctx: Context,
  actor: Actor,
  id: string,
  { text, baseVersion }: { text: string; baseVersion: number },
): Promise<AgentFile> {
  async function load(ctx: Context): Promise<FileAccess> {
    const access = await accessFile(ctx, actor, id);
    checkMayChange(access.shelf, access.file);
    return access;
  }
  const { shelf, file } = await load(ctx);
  return revise(ctx, shelf, file, load, (current) =>
    rebased(ctx, { ...found(current, 'File'), shelf }, text, baseVersion),
  );
}

export type Writing = { text: string } & (
  | { mode: 'create' | 'append' }
  | { mode: 'swap'; passage: string }
  | { mode: 'overwrite'; base: Pick<AgentFile, 'id' | 'version'> }
);

function swapped(whole: string, passage: string, text: string): string {
  const parts = whole.split(passage);
  if (parts.length !== 2)
    throw invalidField('replaces', `It must occur once, and occurs ${parts.length - 1} times`);
  return parts.join(text);
}

async function written(
  ctx: Context,
  shelf: Shelf,
  current: LoadedFile | undefined,
  writing: Writing,
): Promise<string> {
  if (writing.mode === 'overwrite') {
    // What a person deleted must not come back from a run that read it before.
    if (current?.file.id !== writing.base.id)
      throw fileChanged('It has been deleted or renamed since you read it');
    const isCopy = current.file.homeId !== shelf.homeId;
    return isCopy ? writing.text : rebased(ctx, { ...current, shelf }, writing.text, writing.base.version);
  }
  if (current && writing.mode === 'create') throw nameTaken(current.file.fileName);
  const before = current ? await editableText(ctx, current) : '';
  if (writing.mode === 'swap') return swapped(before, writing.passage, writing.text);
  return before + (/(^|\n)$/.test(before) ? '' : '\n') + writing.text;
}

/** Writes by name, where this actor's files belong. */
export async function writeText(
  ctx: Context,
  actor: Actor,
  agentId: string,
  target: Target,
  writing: Writing,
): Promise<AgentFile> {
  const shelf = await accessShelfToAdd(ctx, actor, agentId);
  async function load(ctx: Context): Promise<LoadedFile | undefined> {
    const loaded = await findByName(ctx, shelf, target.kind, target.fileName);
    // A private memory stands beside the shared one, and is never a copy of it.
    return target.kind === 'memory' && loaded?.file.homeId !== shelf.homeId ? undefined : loaded;
  }
  return revise(ctx, shelf, target, load, (current) => written(ctx, shelf, current, writing));
}
