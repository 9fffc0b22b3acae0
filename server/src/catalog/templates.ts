import type { Language } from '@aiteam/contract/languages';
import { AgentTemplate } from '@aiteam/contract/templates';
import { skillSummary } from './skill-summaries';
import { readCatalogFolder, wordsIn } from './words';

const TemplateFile = AgentTemplate.pick({ topic: true, icon: true, skills: true, systemPrompt: true }).strict();

const files = new Map(readCatalogFolder('templates').map(([id, content]) => [id, TemplateFile.parse(content)]));

export function findTemplate(id: string, locale: Language): AgentTemplate | undefined {
  const file = files.get(id);
  const t = wordsIn(locale);
  return (
    file && {
      ...file,
      id,
      locale,
      name: t(`templates.${id}.name`),
      role: t(`templates.${id}.role`),
      description: t(`templates.${id}.description`),
      skillSummaries: file.skills.map((name) => skillSummary(name, locale)),
    }
  );
}

export const listTemplates = (locale: Language): AgentTemplate[] =>
  [...files.keys()].flatMap((id) => findTemplate(id, locale) ?? []);
