import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { SKILL_FILE } from '@aiteam/contract/skills';
import { builtInSkillNames } from '../catalog/skill-summaries';
import { assetDirs } from '../platform/paths';
import type { Bundle } from './format/bundle';
import { parseSkill } from './format/document';
import { isClutter, safePath, skillFile } from './format/files';

function readFolder(name: string): Bundle {
  const folder = join(assetDirs.catalog, 'skills', name);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((path) => safePath(path))
    .filter((path) => path !== SKILL_FILE && !isClutter(path) && statSync(join(folder, path)).isFile())
    .map((path) => skillFile(path, readFileSync(join(folder, path))));
  return { name, document: parseSkill(readFileSync(join(folder, SKILL_FILE), 'utf8'), name), files };
}

export const builtInSkills = new Map(builtInSkillNames.map((name) => [name, readFolder(name)]));
