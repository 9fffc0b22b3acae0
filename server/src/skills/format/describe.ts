import type { SkillContent } from '@aiteam/contract/skill-library';
import { unique } from '../../platform/lists';
import { textOf, type SkillDocument } from './document';
import type { FileEntry } from './files';

const PROGRAM = /\.(py|sh|bash|zsh|[cm]?[jt]s|rb|pl|php|ps1|bat|cmd|exe|jar|applescript)$/i;
const HOST = /\bhttps?:\/\/(?:[^\s/@]{1,100}@)?([\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)*)/giu;
/** `Bash(git add:*)` is one tool. */
const TOOL = /[^\s,()]+(?:\([^()]*\))?/g;

/** Tools come as a line, a list, or lists by kind. */
function toolsIn(value: unknown, depth = 0): string[] {
  if (typeof value === 'object' && value !== null)
    return depth < 2 ? Object.values(value).flatMap((each) => toolsIn(each, depth + 1)) : [];
  return textOf(value).match(TOOL) ?? [];
}

/** What a person should know of a skill before an agent gets it. */
export function describeSkill(
  { source, fields, description, body }: SkillDocument,
  files: FileEntry[],
): SkillContent {
  return {
    modelDescription: description,
    body,
    license: textOf(fields.license) || null,
    files,
    asks: {
      tools: unique([...toolsIn(fields['allowed-tools']), ...toolsIn(fields.requires)]),
      scripts: files
        .map(({ path }) => path)
        .filter((path) => PROGRAM.test(path) || /^(scripts|bin)\/[^.]+$/.test(path)),
      hosts: unique([...source.matchAll(HOST)].map(([, host = '']) => host.toLowerCase())),
      compatibility: textOf(fields.compatibility) || null,
    },
  };
}
