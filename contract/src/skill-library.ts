import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, line, listOf, Nothing, pageQuery, QueryNumber, text, Timestamp } from './fields';
import { SignedQuery } from './files';
import { limits } from './limits';
import { InLanguage, SkillSummary, toSkillName, VersionNumber } from './skills';

export const LibrarySkill = SkillSummary.extend({
  ownerId: Id.nullable().describe('Who added it to the workspace. Null for a built-in skill'),
  latestVersion: VersionNumber.nullable(),
  usedBy: z.array(z.object({ agentId: Id, enabled: z.boolean(), version: VersionNumber.nullable() })),
});
export type LibrarySkill = z.infer<typeof LibrarySkill>;

export const SkillAsks = z
  .object({
    tools: z.array(z.string()).describe('From `allowed-tools` and `requires`'),
    scripts: z.array(z.string()).describe('Bundled files that are programs'),
    hosts: z.array(z.string()).describe('The sites that its SKILL.md names'),
    compatibility: z.string().nullable(),
  })
  .describe('What a skill says that it needs. It is granted none of it');
export type SkillAsks = z.infer<typeof SkillAsks>;

export const SkillContent = z.object({
  modelDescription: z.string().describe('The description in its SKILL.md, which is what the model reads'),
  body: z.string().describe('Its instructions, in Markdown'),
  license: z.string().nullable(),
  files: z.array(z.object({ path: z.string(), sizeBytes: Count, hash: z.string() })),
  asks: SkillAsks,
});
export type SkillContent = z.infer<typeof SkillContent>;

export const Skill = LibrarySkill.extend({
  ...SkillContent.shape,
  version: VersionNumber.nullable(),
  exportUrl: z.string().describe('A signed link to this version as a zip'),
  can: z.object({ edit: z.boolean(), delete: z.boolean().describe('And rename') }),
}).meta({ id: 'Skill' });
export type Skill = z.infer<typeof Skill>;

export const SkillVersion = z.object({
  version: VersionNumber,
  origin: z.enum(['written', 'imported', 'restored']),
  restoredFrom: VersionNumber.nullable(),
  authorId: Id,
  createdAt: Timestamp,
});
export type SkillVersion = z.infer<typeof SkillVersion>;

export const SkillPreview = SkillContent.extend({
  name: z.string(),
  writtenName: z.string().nullable().describe('Its name in the upload, where the format needed another'),
  clash: z
    .enum(['same', 'replaceable', 'taken'])
    .nullable()
    .describe('The library has this very skill, or another of this name that you may or may not replace'),
});
export type SkillPreview = z.infer<typeof SkillPreview>;

export const ImportChoice = z.enum(['add', 'replace', 'skip']);
export type ImportChoice = z.infer<typeof ImportChoice>;

const SkillText = z.object({
  description: text(limits.skillDescription, 1),
  body: text(limits.skillText, 1),
});
const NewName = line(limits.skillName).overwrite(toSkillName).min(1);
const FilePath = text(limits.fileName, 1);
export const TextFile = z.object({ path: FilePath, text: text(limits.skillText) });
export type TextFile = z.infer<typeof TextFile>;
const AtVersion = z.object({ version: QueryNumber.optional().describe('The latest when left out') });
const BaseVersion = VersionNumber.describe(
  'The version that you changed. Later changes are merged with yours, or refuse it if they touch',
);

export const skillLibraryApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/skills',
    summary: "The workspace's own skills and the built-in ones, with the agents that have each",
    query: InLanguage,
    response: listOf(LibrarySkill),
  }),
  create: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/skills',
    summary: 'Write a skill',
    body: SkillText.extend({
      name: NewName,
      copyOf: text(limits.skillName, 1).optional().describe('A skill whose files and other fields it takes'),
      agentId: Id.optional().describe('An agent of yours to give it to, in place of `copyOf`'),
    }),
    response: Skill,
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/skills/{name}',
    summary: 'One skill',
    query: InLanguage.extend(AtVersion.shape),
    response: Skill,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/workspaces/{id}/skills/{name}',
    summary: 'Save a new version, as its owner or an admin. Only agents that you manage move to it',
    body: SkillText.partial().extend({
      baseVersion: BaseVersion,
      files: z
        .array(TextFile.extend({ text: TextFile.shape.text.nullable() }))
        .max(limits.skillBundleFiles)
        .optional()
        .describe('Bundled files to write, or with null to remove'),
    }),
    response: Skill,
  }),
  rename: endpoint({
    method: 'PUT',
    path: '/workspaces/{id}/skills/{name}/name',
    summary: "Rename a skill, in all its versions. It takes an admin while other people's agents have it",
    body: z.object({ name: NewName }),
    response: Skill,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/workspaces/{id}/skills/{name}',
    summary: "Delete a skill and its versions. It takes an admin while other people's agents have it",
    response: Nothing,
  }),
  file: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/skills/{name}/file',
    summary: 'The text of a bundled file',
    query: AtVersion.extend({ path: FilePath }),
    response: z.object({
      text: z.string().nullable().describe('Null if it is not text'),
      isCut: z.boolean(),
    }),
  }),
  versions: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/skills/{name}/versions',
    summary: "A skill's versions, newest first",
    query: pageQuery(QueryNumber),
    response: listOf(SkillVersion),
  }),
  restore: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/skills/{name}/restore',
    summary: 'Save an earlier version as the latest',
    body: z.object({ version: VersionNumber }),
    response: Skill,
  }),
  export: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/skills/{name}/bundle',
    summary: "A skill as a zip, by the skill's `exportUrl`",
    access: 'public',
    query: SignedQuery.extend(AtVersion.shape),
  }),
  preview: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/skill-previews',
    summary: 'What a SKILL.md, .zip or .skill holds and asks for. Nothing is kept',
    upload: { fields: z.object({}), maxBytes: limits.skillBundleBytes },
    response: listOf(SkillPreview),
  }),
  import: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/skill-imports',
    summary: 'Add the skills of a SKILL.md, .zip or .skill to the library: all of them, or none',
    upload: {
      fields: z.object({
        agentId: Id.optional().describe('An agent of yours to give them to'),
        choices: z
          .string()
          .transform((list) => list.split(','))
          .pipe(z.array(ImportChoice))
          .optional()
          .describe(
            'For each skill of the preview, with commas: `add` (numbered if its name is taken), `replace` or `skip`. Without it, a taken name is refused',
          ),
      }),
      maxBytes: limits.skillBundleBytes,
    },
    response: z.object({ names: z.array(z.string()) }),
    status: 201,
  }),
};
