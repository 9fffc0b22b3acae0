import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Language } from '@aiteam/contract/languages';
import type { SkillSummary } from '@aiteam/contract/skills';
import { assetDirs } from '../platform/paths';
import { wordsIn } from './words';

export const builtInSkillNames = readdirSync(join(assetDirs.catalog, 'skills')).sort();

/** A built-in skill as people see it. The model reads its `SKILL.md` instead. */
export function skillSummary(name: string, locale: Language): SkillSummary {
  const t = wordsIn(locale);
  return { name, title: t(`skills.${name}.title`), description: t(`skills.${name}.description`) };
}
