import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, listOf, Nothing, text } from './fields';
import { Language } from './languages';
import { limits } from './limits';

export const SKILL_FILE = 'SKILL.md';

/** Any name as the Agent Skills format wants it: lower-case letters and digits, with single inner hyphens. */
export function toSkillName(name: string): string {
  const words = (value: string): string => value.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu)?.join('-') ?? '';
  return words(words(name.normalize('NFKC').toLowerCase().normalize('NFKC')).slice(0, limits.skillName));
}

export const SkillSummary = z.object({ name: z.string(), title: z.string(), description: z.string() });
export type SkillSummary = z.infer<typeof SkillSummary>;

export const VersionNumber = Count.min(1);

export const AgentSkill = SkillSummary.extend({
  enabled: z.boolean(),
  version: VersionNumber.nullable().describe('The version that the agent uses. Null for a built-in skill'),
  latestVersion: VersionNumber.nullable(),
});
export type AgentSkill = z.infer<typeof AgentSkill>;

export const InLanguage = z.object({ locale: Language.default('en') });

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
    summary:
      'Give an agent a skill, as its owner or an admin: name one of the library, or upload a SKILL.md or a zip to import',
    body: z.object({
      name: text(limits.skillName, 1).optional(),
      version: VersionNumber.optional().describe('The latest when left out'),
    }),
    upload: { fields: z.object({}), maxBytes: limits.skillBundleBytes },
    response: z.object({ names: z.array(z.string()) }),
    status: 201,
  }),
  toggle: endpoint({
    method: 'PATCH',
    path: '/agents/{id}/skills/{name}',
    summary: 'Turn a skill on or off, or choose its version. The model is not told of one that is off',
    body: z.object({ enabled: z.boolean(), version: VersionNumber }).partial(),
    response: Nothing,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/agents/{id}/skills/{name}',
    summary: 'Take a skill from an agent',
    response: Nothing,
  }),
};
