import { agentFileApi as api } from '@aiteam/contract/agent-files';
import { eq } from 'drizzle-orm';
import { agentDeleting, agentDuplicated } from '../agents/hooks';
import { messageDeleted, messagesPosted } from '../messages/hooks';
import { HOUR } from '../platform/clock';
import { receiveUpload } from '../platform/http/upload';
import { wholeList } from '../platform/lists';
import { command, route, type Module } from '../platform/module';
import { repeat } from '../platform/schedule';
import { taskChanged } from '../tasks/history';
import { dropUnusedContents } from './contents';
import { editableText, editFile, writeText } from './editing';
import { copySharedFiles, dropFiles } from './lifecycle';
import { MEMORY } from './names';
import { accessShelf } from './policy';
import {
  accessFile,
  atVersion,
  getFile,
  listFiles,
  memoriesOn,
  presentFile,
  presentVersion,
  readPage,
  versionsOf,
} from './queries';
import { excerptFrom, searchFiles } from './search';
import { deleteFile, renameFile, replaceFile, restoreVersion, uploadFile } from './service';
import {
  citeInComments,
  citeInMessages,
  dropOldSightings,
  dropSourcesOf,
  sourcesInChannel,
  sourcesInTask,
} from './sources';
import { agentFiles } from './tables';

export const agentFilesModule: Module = {
  routes: [
    route(api.list, async ({ ctx, actor, params, query }) =>
      listFiles(ctx, await accessShelf(ctx, actor, params.id), query),
    ),
    route(api.upload, async ({ ctx, actor, params, request }) =>
      uploadFile(ctx, actor, params.id, await receiveUpload(request, api.upload)),
    ),
    route(api.create, ({ ctx, actor, params, body: { fileName, text } }) =>
      writeText(ctx, actor, params.id, { kind: 'file', fileName }, { mode: 'create', text }),
    ),
    route(api.search, async ({ ctx, actor, params, query: { q } }) => {
      const shelf = await accessShelf(ctx, actor, params.id);
      const hits = await searchFiles(ctx, shelf, q);
      return wholeList(
        hits.map((hit) => ({
          file: presentFile(ctx, shelf, hit.loaded),
          page: hit.page,
          ...excerptFrom(hit, q),
        })),
      );
    }),
    route(api.memories, async ({ ctx, actor, params }) => {
      const shelf = await accessShelf(ctx, actor, params.id);
      return wholeList((await memoriesOn(ctx, shelf)).map((memory) => presentFile(ctx, shelf, memory)));
    }),
    route(api.remember, ({ ctx, actor, params, body }) =>
      writeText(ctx, actor, params.id, MEMORY, { mode: 'append', ...body }),
    ),
    route(api.get, ({ ctx, actor, params }) => getFile(ctx, actor, params.id)),
    route(api.rename, ({ ctx, actor, params, body }) => renameFile(ctx, actor, params.id, body.fileName)),
    command(api.delete, ({ ctx, actor, params }) => deleteFile(ctx, actor, params.id)),
    route(api.page, async ({ ctx, actor, params, query }) =>
      readPage(ctx, await atVersion(ctx, await accessFile(ctx, actor, params.id), query.version), query.page),
    ),
    route(api.source, async ({ ctx, actor, params, query }) => {
      const loaded = await atVersion(ctx, await accessFile(ctx, actor, params.id), query.version);
      return { text: await editableText(ctx, loaded), version: loaded.version.number };
    }),
    route(api.edit, ({ ctx, actor, params, body }) => editFile(ctx, actor, params.id, body)),
    route(api.versions, async ({ ctx, actor, params }) => {
      const all = await versionsOf(ctx, await accessFile(ctx, actor, params.id));
      return wholeList(all.map((loaded) => presentVersion(ctx, loaded)));
    }),
    route(api.replace, async ({ ctx, actor, params, request }) =>
      replaceFile(ctx, actor, params.id, await receiveUpload(request, api.replace)),
    ),
    route(api.restore, ({ ctx, actor, params, body }) => restoreVersion(ctx, actor, params.id, body.version)),
    route(api.channelSources, ({ ctx, actor, params, query }) =>
      sourcesInChannel(ctx, actor, params.id, query),
    ),
    route(api.taskSources, ({ ctx, actor, params, query }) => sourcesInTask(ctx, actor, params.id, query)),
  ],
  listeners: [
    agentDeleting.on((ctx, { agent }) => dropFiles(ctx, agent, eq(agentFiles.agentId, agent.id))),
    agentDuplicated.on((ctx, { agent, original }) => copySharedFiles(ctx, original, agent)),
    messagesPosted.on(citeInMessages),
    messageDeleted.on(dropSourcesOf),
    taskChanged.on(citeInComments),
  ],
  start: (ctx) =>
    repeat(ctx, "tidying agents' files", HOUR, () =>
      dropOldSightings(ctx).then(() => dropUnusedContents(ctx)),
    ),
};
