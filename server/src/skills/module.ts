import { skillApi } from '@aiteam/contract/skills';
import { agentCreated } from '../agents/hooks';
import { builtInSkillNames, skillSummary } from '../catalog/skill-summaries';
import { wholeList } from '../platform/lists';
import { command, route, type Module } from '../platform/module';
import { addSkill, installTemplateSkills, listAgentSkills, removeSkill, toggleSkill } from './service';

export const skillsModule: Module = {
  routes: [
    route(skillApi.library, ({ query }) =>
      wholeList(builtInSkillNames.map((name) => skillSummary(name, query.locale))),
    ),
    route(skillApi.list, ({ ctx, actor, params, query }) =>
      listAgentSkills(ctx, actor, params.id, query.locale).then(wholeList),
    ),
    command(skillApi.add, ({ ctx, actor, params, body }) => addSkill(ctx, actor, params.id, body.name)),
    command(skillApi.toggle, ({ ctx, actor, params, body }) =>
      toggleSkill(ctx, actor, params.id, params.name, body.enabled),
    ),
    command(skillApi.remove, ({ ctx, actor, params }) => removeSkill(ctx, actor, params.id, params.name)),
  ],
  listeners: [agentCreated.on(installTemplateSkills)],
};
