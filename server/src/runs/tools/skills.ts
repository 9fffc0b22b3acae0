import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import * as z from 'zod';
import { builtInSkillNames } from '../../catalog/skill-summaries';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { assetDirs } from '../../platform/paths';
import { enabledSkillNames } from '../../skills/enabled';
import { tool } from './tool';

export interface Skill {
  name: string;
  description: string;
  /** By their path in the skill's folder. A model's path is looked up here, and never reaches the disk. */
  files: Map<string, string>;
}

const MAIN_FILE = 'SKILL.md';
const folder = join(assetDirs.catalog, 'skills');
const FrontMatter = z.object({ description: z.string() });

function readSkill(name: string): Skill {
  const files = new Map(
    readdirSync(join(folder, name), { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.md'))
      .map((path) => [path.replaceAll('\\', '/'), readFileSync(join(folder, name, path), 'utf8')]),
  );
  const { description } = FrontMatter.parse(parse(files.get(MAIN_FILE)?.split(/^---$/m)[1] ?? ''));
  return { name, description, files };
}

const catalog = builtInSkillNames.map(readSkill);

export async function skillsOf(ctx: Context, agentId: string): Promise<Skill[]> {
  const enabled = (await enabledSkillNames(ctx, [agentId])).get(agentId);
  return catalog.filter(({ name }) => enabled?.includes(name));
}

export const skillTool = tool({
  name: 'load_skill',
  description: "Read one of your skills' instructions or, with file, a file that they refer to.",
  input: z.object({ name: z.string(), file: z.string().nullish() }),
  effect: 'read',
  async run(ctx, { actor }, { name, file }) {
    const skill = found(
      (await skillsOf(ctx, actor.id)).find((each) => each.name === name),
      'Skill',
    );
    return found(skill.files.get(file || MAIN_FILE), 'File');
  },
});
