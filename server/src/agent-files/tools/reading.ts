import type { AgentFile } from '@aiteam/contract/agent-files';
import { Id, line } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import type { RunRef } from '@aiteam/contract/runs';
import { SearchText } from '@aiteam/contract/search';
import * as z from 'zod';
import type { AgentActor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { found, notFound } from '../../platform/errors';
import { tool, type Tool } from '../../runs/tools/tool';
import { editableText } from '../editing';
import { MEMORY, nameKeyOf } from '../names';
import { accessShelf } from '../policy';
import { findByName, listFiles, memoriesOn, readPage, type LoadedFile } from '../queries';
import { searchFiles } from '../search';
import { recordSightings } from '../sources';

/** The version of each file that a run last read whole, by the key of its name. */
export type KnownVersions = Map<string, Pick<AgentFile, 'id' | 'version'>>;

export interface FoundPassage {
  name: string;
  page: number;
  quote: string;
}

const MOST_RESULTS = 8;

export const Name = line(limits.fileName);
export const Page = z.int32().min(1).nullish();

export const refTo = ({ id, fileName }: Pick<AgentFile, 'id' | 'fileName'>): RunRef => ({
  kind: 'file',
  id,
  label: fileName,
});

export async function accessByName(ctx: Context, actor: AgentActor, name: string): Promise<LoadedFile> {
  return found(await findByName(ctx, await accessShelf(ctx, actor, actor.id), 'file', name), 'File');
}

export const listTool = tool({
  name: 'list_files',
  description: 'List your files, the last changed first. Pass nextCursor for more.',
  input: z.object({ cursor: Id.nullish() }),
  effect: 'read',
  async run(ctx, { actor }, { cursor }) {
    const shelf = await accessShelf(ctx, actor, actor.id);
    const { items, ...rest } = await listFiles(ctx, shelf, {
      cursor: cursor ?? undefined,
      limit: limits.pageSize,
    });
    return { ...rest, files: items.map(({ fileName, pageCount }) => ({ name: fileName, pages: pageCount })) };
  },
});

export const searchTool = tool({
  name: 'search_files',
  description: 'Find your files whose name, or one passage, holds every word of the query. Use few words.',
  input: z.object({ query: SearchText }),
  effect: 'read',
  async run(ctx, { actor }, { query }, step): Promise<FoundPassage[]> {
    const hits = (await searchFiles(ctx, await accessShelf(ctx, actor, actor.id), query)).slice(
      0,
      MOST_RESULTS,
    );
    await recordSightings(
      ctx,
      actor,
      hits.map(({ loaded, page }) => ({ fileId: loaded.file.id, page })),
      false,
    );
    step.note(...hits.map(({ loaded }) => refTo(loaded.file)));
    return hits.map(({ loaded, page, quote }) => ({ name: loaded.file.fileName, page, quote }));
  },
});

export const readTool = (known: KnownVersions): Tool =>
  tool({
    name: 'read_file',
    description: 'Read a page of one of your files. With raw, get a short text file whole, markup included.',
    input: z.object({ name: Name, page: Page, raw: z.boolean().nullish() }),
    effect: 'read',
    slow: true,
    inTrial: 'run',
    async run(ctx, { actor }, { name, page: wanted, raw }, step) {
      const shelf = await accessShelf(ctx, actor, actor.id);
      const loaded = await findByName(ctx, shelf, 'file', name);
      if (!loaded) {
        if (nameKeyOf(name) !== nameKeyOf(MEMORY.fileName)) throw notFound('File');
        return Promise.all((await memoriesOn(ctx, shelf)).map((memory) => editableText(ctx, memory)));
      }

      const { file, version, content } = loaded;
      const page = wanted ?? 1;
      const read = raw ? { text: await editableText(ctx, loaded) } : await readPage(ctx, loaded, page);
      if (raw || content.pageCount <= 1) known.set(file.nameKey, { id: file.id, version: version.number });
      step.note(refTo(file));
      if (read.text)
        await step.commit((ctx) => recordSightings(ctx, actor, [{ fileId: file.id, page }], true));
      return { textState: content.textState, ...read };
    },
    onCutShort: ({ name }) => void known.delete(nameKeyOf(name)),
  });
