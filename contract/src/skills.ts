import * as z from 'zod';
import { endpoint } from './endpoint';
import { listOf, Nothing, text } from './fields';
import { Language } from './languages';

export const SkillSummary = z.object({ name: z.string(), title: z.string(), description: z.string() });
export type SkillSummary = z.infer<typeof SkillSummary>;

export const AgentSkill = SkillSummary.extend({ enabled: z.boolean() });
export type AgentSkill = z.infer<typeof AgentSkill>;

const InLanguage = z.object({ locale: Language.default('en') });

export const skillApi = {
  library: endpoint({
    method: 'GET',
    path: '/skills',
    summary: 'The built-in skills',
    query: InLanguage,
    response: listOf(SkillSummary),
  }),
  list: endpoint({
    method: 'GET',
    path: '/agents/{id}/skills',
    summary: "An agent's skills",
    query: InLanguage,
    response: listOf(AgentSkill),
  }),
  add: endpoint({
    method: 'POST',
    path: '/agents/{id}/skills',
    summary: 'Give an agent a skill from the library, as its owner or an admin',
    body: z.object({ name: text(64, 1) }),
    response: Nothing,
    status: 201,
  }),
  toggle: endpoint({
    method: 'PATCH',
    path: '/agents/{id}/skills/{name}',
    summary: 'Turn a skill on or off. The model is not told of one that is off',
    body: AgentSkill.pick({ enabled: true }),
    response: Nothing,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/agents/{id}/skills/{name}',
    summary: 'Take a skill from an agent',
    response: Nothing,
  }),
};
