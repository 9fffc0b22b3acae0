import { text } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import { SKILL_FILE } from '@aiteam/contract/skills';
import { cutText, foldText } from '@aiteam/contract/text';
import * as z from 'zod';
import type { Context } from '../platform/context';
import { mostPerResult } from '../runs/models/budget';
import { tool } from '../runs/tools/tool';
import { accessEnabledSkill, enabledSkills } from './held';
import { rankSkills, skillLine } from './prompt';
import { readFileText, type StoredSkill } from './store';

const MOST_FOUND = 10;
/** This much of a result is for the line that says how to go on. */
const FOOTER_CHARACTERS = 100;

function instructionsOf({ document, files }: StoredSkill): string {
  const list = files.map(({ path }) => `\n- ${path}`).join('');
  return list
    ? `${document.body}\n\nThis skill's files, which load_skill reads with file:${list}`
    : document.body;
}

function pageOf(ctx: Context, content: string, offset: number): string {
  const size = mostPerResult(ctx.config) - FOOTER_CHARACTERS;
  if (content.length - offset <= size) return content.slice(offset);
  const page = content.slice(offset, offset + size).replace(/[\ud800-\udbff]$/, '');
  return `${page}\n\n[There is more. Call load_skill again with offset ${offset + page.length}.]`;
}

export const loadSkillTool = tool({
  name: 'load_skill',
  description: "Read one of your skills' instructions or, with file, a file that they refer to.",
  input: z.object({
    name: text(limits.skillName),
    file: z.string().nullish(),
    offset: z.int().nonnegative().nullish(),
  }),
  effect: 'read',
  lasting: true,
  async run(ctx, { actor }, { name, file, offset }, step) {
    const skill = await accessEnabledSkill(ctx, actor.id, name);
    const path = file?.normalize('NFC').replace(/^\.\//, '') || SKILL_FILE;
    const content = path === SKILL_FILE ? instructionsOf(skill) : await readFileText(ctx, skill, path);
    step.note({ kind: 'skill', id: name, label: name, detail: path === SKILL_FILE ? undefined : path });
    return content === null ? `${path} is not text.` : pageOf(ctx, content, offset ?? 0);
  },
});

export const findSkillsTool = tool({
  name: 'find_skills',
  description: 'Search the names and descriptions of your skills by a few words.',
  input: z.object({ query: z.string() }),
  effect: 'read',
  async run(ctx, { actor }, { query }) {
    const keywords = foldText(cutText(query, limits.searchQuery)).match(/[\p{L}\p{N}]+/gu) ?? [];
    const fitting = rankSkills(await enabledSkills(ctx, actor.id, 'en'), keywords).slice(0, MOST_FOUND);
    return fitting.map((skill) => skillLine(skill)).join('\n') || 'No skill matches.';
  },
});
