import type { AgentFile } from '@aiteam/contract/agent-files';
import { limits } from '@aiteam/contract/limits';
import { countCodePoints } from '@aiteam/contract/text';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { AppError, found } from '../platform/errors';
import { sourceText, withContent } from './contents';
import { mergeEdits } from './merge';
import { accessShelfToAdd, checkMayChange, type Shelf } from './policy';
import { accessFile, findByName, getFile, versionsOf, type FileAccess, type LoadedFile } from './queries';
import { addFile, addVersion, lockFiles, nameTaken } from './store';
import type { FileRow } from './tables';

type Target = Pick<FileRow, 'kind' | 'fileName'>;

const ATTEMPTS = 5;

const fileChanged = (message: string): AppError => new AppError('file_changed', message);
const withPlainLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');

function checkEditable({ content }: LoadedFile): void {
  if (content.isEditable) return;
  const limit = limits.editableText;
  throw new AppError('not_editable', `Only plain text of at most ${limit} characters can be edited`, { limit });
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
    throw new AppError('text_too_long', `This ${kind} can hold at most ${limit} characters. Make it shorter`, { limit });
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
    const content = encode(target, text, current?.content.isEditable ? await sourceText(ctx, current.content) : '');
    try {
      return await withContent(ctx, { ...target, content }, async (ctx, contentKey) => {
        await lockFiles(ctx, shelf);
        const latest = await load(ctx);
        if (latest?.version.id !== current?.version.id) throw overtaken;
        // A private run's change to a shared file becomes a copy in its home.
        const isInPlace = latest && (shelf.actor.type === 'person' || latest.file.homeId === shelf.homeId);
        const revision = { fileName: latest?.file.fileName ?? target.fileName, contentKey };
        const id = await (isInPlace ? addVersion(ctx, shelf, latest, revision) : addFile(ctx, shelf, target.kind, revision));
        return getFile(ctx, shelf.actor, id);
      });
    } catch (error) {
      if (error !== overtaken || attempt === ATTEMPTS) throw error;
    }
  }
}

/** `text` is an edit of an earlier version, to which it adds what has changed since. */
async function rebased(ctx: Context, current: FileAccess, text: string, baseVersion: number): Promise<string> {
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

export type Writing = { text: string } & ({ mode: 'create' | 'append' } | { mode: 'replace'; baseVersion: number });

/** Writes by name, where this actor's files belong. */
export async function writeText(
  ctx: Context,
  actor: Actor,
  agentId: string,
  target: Target,
  writing: Writing,
): Promise<AgentFile> {
  const shelf = await accessShelfToAdd(ctx, actor, agentId);
  const { kind, fileName } = target;
  const load = (ctx: Context): Promise<LoadedFile | undefined> => findByName(ctx, shelf, kind, fileName).then(
    // A private memory stands beside the shared one, and is never a copy of it.
    (loaded) => (kind === 'memory' && loaded?.file.homeId !== shelf.homeId ? undefined : loaded),
  );

  return revise(ctx, shelf, target, load, async (current) => {
    if (writing.mode === 'replace') {
      // What a person deleted or cleared must not come back from a run that read it before.
      if (!current) throw fileChanged('It has been deleted since you read it');
      const isCopy = current.file.homeId !== shelf.homeId;
      return isCopy ? writing.text : rebased(ctx, { ...current, shelf }, writing.text, writing.baseVersion);
    }
    if (!current) return writing.text;
    if (writing.mode === 'create')
      throw nameTaken(fileName);
    const before = await editableText(ctx, current);
    return before + (/(^|\n)$/.test(before) ? '' : '\n') + writing.text;
  });
}
