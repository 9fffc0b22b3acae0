import { cutText, foldText } from '@aiteam/contract/text';
import type { HeldSkill } from './held';

/** The format's own limit. Longer descriptions are kept, and cut here. */
const LONGEST_DESCRIPTION = 1024;
/** Any shorter, and a description no longer says when to use its skill. */
const SHORTEST_DESCRIPTION = 80;

const HEADING = 'Your skills. When one fits, read it with load_skill first:';
const CROWDED_HEADING =
  'Some of your skills. Search them all with find_skills, and read one with load_skill:';

export function skillLine({ name, modelDescription }: HeldSkill, longest = LONGEST_DESCRIPTION): string {
  const description = modelDescription.slice(0, 2 * LONGEST_DESCRIPTION).replace(/\s+/g, ' ');
  return `- ${name}: ${description.length > longest ? `${cutText(description, longest - 1)}…` : description}`;
}

/** The skills' names and descriptions in `room` characters. Descriptions shrink alike, and then go. */
export function listSkills(skills: HeldSkill[], room: number): string {
  const lengths = skills.map((skill) => skillLine(skill).length - skill.name.length - '- : '.length);
  const spare = room - HEADING.length - skills.reduce((sum, { name }) => sum + `\n- ${name}: `.length, 0);
  for (let longest = LONGEST_DESCRIPTION; longest >= SHORTEST_DESCRIPTION; longest -= 8) {
    if (lengths.reduce((sum, length) => sum + Math.min(length, longest), 0) > spare) continue;
    const text = [HEADING, ...skills.map((skill) => skillLine(skill, longest))].join('\n');
    if (text.length <= room) return text;
  }
  let text = CROWDED_HEADING;
  for (const { name } of skills) if (text.length + 1 + name.length <= room) text += ` ${name}`;
  return text.length <= room ? text : '';
}

/** The skills that share words with a request, best first. `keywords` are folded. */
export function rankSkills(skills: HeldSkill[], keywords: string[]): HeldSkill[] {
  return skills
    .map((skill) => {
      const names = foldText(`${skill.name} ${skill.title}`);
      const descriptions = foldText(`${skill.modelDescription} ${skill.description}`);
      const points = keywords.map((word) => (names.includes(word) ? 2 : Number(descriptions.includes(word))));
      return { skill, score: points.reduce((sum, each) => sum + each, 0) };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ skill }) => skill);
}
