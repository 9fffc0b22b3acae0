import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import * as z from 'zod';
import { builtInSkillNames } from '../catalog/skill-summaries';
import { wordsIn } from '../catalog/words';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { assetDirs } from '../platform/paths';
import { keywordsOf } from '../runs/models/keywords';
import type { Toolkit } from '../runs/toolkit';
import { tool } from '../runs/tools/tool';
import { enabledSkillNames } from './enabled';

interface Skill {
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

async function skillsOf(ctx: Context, agentId: string): Promise<Skill[]> {
  const enabled = (await enabledSkillNames(ctx, [agentId])).get(agentId);
  return catalog.filter(({ name }) => enabled?.includes(name));
}

const skillTool = tool({
  name: 'load_skill',
  description: "Read one of your skills' instructions or, with file, a file that they refer to.",
  input: z.object({ name: z.string(), file: z.string().nullish() }),
  effect: 'read',
  async run(ctx, { actor }, { name, file }, step) {
    const skill = found(
      (await skillsOf(ctx, actor.id)).find((each) => each.name === name),
      'Skill',
    );
    step.note({ kind: 'skill', id: name, label: name, detail: file || undefined });
    return found(skill.files.get(file || MAIN_FILE), 'File');
  },
});

function fittingSkill(skills: Skill[], keywords: string[]): string | undefined {
  return skills
    .map(({ name, description }) => ({
      name,
      score: keywordsOf(`${name} ${description}`).filter((word) => keywords.includes(word)).length,
    }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)[0]?.name;
}

export const skillsToolkit: Toolkit = async (ctx, { agent, language }) => {
  const skills = await skillsOf(ctx, agent.id);
  if (skills.length === 0) return { withheld: [skillTool] };
  const lines = skills.map(({ name, description }) => `- ${name}: ${description}`);
  return {
    tools: [skillTool],
    sections: [
      {
        stable: true,
        text: ['Your skills. When one fits, read it with load_skill first:', ...lines].join('\n'),
      },
    ],
    responder: (keywords) => ({
      say() {
        const t = wordsIn(language);
        const skill = fittingSkill(skills, keywords);
        return skill ? [t('responder.skill', { skill: t(`skills.${skill}.title`) })] : [];
      },
    }),
  };
};
