import * as z from 'zod';
import { endpoint } from './endpoint';
import { listOf } from './fields';
import { Language } from './languages';
import { SkillSummary } from './skills';

export const TemplateTopic = z.enum([
  'research',
  'writing',
  'engineering',
  'product',
  'operations',
  'customers',
]);
export type TemplateTopic = z.infer<typeof TemplateTopic>;

export const AgentTemplate = z
  .object({
    id: z.string(),
    name: z.string(),
    role: z.string(),
    description: z.string(),
    topic: TemplateTopic,
    icon: z.string().describe('An Ionicons name'),
    skills: z.array(z.string()).describe('Skill names'),
    skillSummaries: z.array(SkillSummary),
    systemPrompt: z.string(),
    locale: Language,
  })
  .meta({ id: 'AgentTemplate' });
export type AgentTemplate = z.infer<typeof AgentTemplate>;

export const templateApi = {
  list: endpoint({
    method: 'GET',
    path: '/templates',
    summary: 'The template library',
    query: z.object({ locale: Language.default('en') }),
    response: listOf(AgentTemplate),
  }),
};
