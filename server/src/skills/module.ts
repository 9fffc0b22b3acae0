import { agentCreated } from '../agents/hooks';
import { findTemplate } from '../catalog/templates';
import type { Module } from '../platform/module';
import { agentSkills } from './tables';

export const skillsModule: Module = {
  listeners: [
    agentCreated.on(async (ctx, { agent }) => {
      const template = agent.templateId && findTemplate(agent.templateId, 'en');
      if (template)
        await ctx.db.insert(agentSkills).values(template.skills.map((name) => ({ agentId: agent.id, name })));
    }),
  ],
};
