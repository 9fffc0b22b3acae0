import { skillLibraryApi } from '@aiteam/contract/skill-library';
import { skillApi } from '@aiteam/contract/skills';
import { create as contentDisposition } from 'content-disposition';
import { agentCreated, agentDeleting, agentDuplicated } from '../agents/hooks';
import { builtInSkillNames, skillSummary } from '../catalog/skill-summaries';
import { invalidField } from '../platform/errors';
import { receiveUpload } from '../platform/http/upload';
import { wholeList } from '../platform/lists';
import { command, route, type Module } from '../platform/module';
import { createSkill, deleteSkill, renameSkill, restoreSkill, updateSkill } from './editing';
import { importForAgent, importUpload, previewUpload } from './importing';
import { exportSkill, getSkill, getSkillFile, listLibrary, listVersions } from './library';
import {
  addSkills,
  copySkills,
  dropSkills,
  installTemplateSkills,
  listAgentSkills,
  removeSkill,
  setSkill,
} from './service';

const agentRoutes = [
  route(skillApi.list, ({ ctx, actor, params, query }) =>
    listAgentSkills(ctx, actor, params.id, query.locale).then(wholeList),
  ),
  route(skillApi.add, async ({ ctx, actor, params, body, request }) => {
    if (request.isMultipart())
      return {
        names: await importForAgent(ctx, actor, params.id, await receiveUpload(request, skillApi.add)),
      };
    if (!body.name) throw invalidField('name', 'Name a skill of the library, or upload one');
    await addSkills(ctx, actor, params.id, [body.name], body.version);
    return { names: [body.name] };
  }),
  command(skillApi.toggle, ({ ctx, actor, params, body }) =>
    setSkill(ctx, actor, params.id, params.name, body),
  ),
  command(skillApi.remove, ({ ctx, actor, params }) => removeSkill(ctx, actor, params.id, params.name)),
];

const libraryRoutes = [
  route(skillApi.library, ({ query }) =>
    wholeList(builtInSkillNames.map((name) => skillSummary(name, query.locale))),
  ),
  route(skillLibraryApi.list, ({ ctx, actor, params, query }) =>
    listLibrary(ctx, actor, params.id, query.locale).then(wholeList),
  ),
  route(skillLibraryApi.create, ({ ctx, actor, params, body }) => createSkill(ctx, actor, params.id, body)),
  route(skillLibraryApi.get, ({ ctx, actor, params, query }) => getSkill(ctx, actor, params, query)),
  route(skillLibraryApi.update, ({ ctx, actor, params, body }) => updateSkill(ctx, actor, params, body)),
  route(skillLibraryApi.rename, ({ ctx, actor, params, body }) => renameSkill(ctx, actor, params, body.name)),
  command(skillLibraryApi.delete, ({ ctx, actor, params }) => deleteSkill(ctx, actor, params)),
  route(skillLibraryApi.file, ({ ctx, actor, params, query }) => getSkillFile(ctx, actor, params, query)),
  route(skillLibraryApi.versions, ({ ctx, actor, params, query }) => listVersions(ctx, actor, params, query)),
  route(skillLibraryApi.restore, ({ ctx, actor, params, body }) =>
    restoreSkill(ctx, actor, params, body.version),
  ),
  route(skillLibraryApi.export, async ({ ctx, params, query, reply }) => {
    const zip = await exportSkill(ctx, params, query);
    return reply
      .type('application/zip')
      .header('content-disposition', contentDisposition(`${params.name}.zip`))
      .send(zip);
  }),
  route(skillLibraryApi.preview, async ({ ctx, actor, params, request }) =>
    wholeList(
      await previewUpload(ctx, actor, params.id, await receiveUpload(request, skillLibraryApi.preview)),
    ),
  ),
  route(skillLibraryApi.import, async ({ ctx, actor, params, request }) => ({
    names: await importUpload(ctx, actor, params.id, await receiveUpload(request, skillLibraryApi.import)),
  })),
];

export const skillsModule: Module = {
  routes: [...agentRoutes, ...libraryRoutes],
  listeners: [
    agentCreated.on(installTemplateSkills),
    agentDuplicated.on(copySkills),
    agentDeleting.on(dropSkills),
  ],
};
