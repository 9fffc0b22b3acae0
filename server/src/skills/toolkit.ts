import { wordsIn } from '../catalog/words';
import { keywordsOf } from '../runs/models/keywords';
import type { Offer, Toolkit } from '../runs/toolkit';
import { enabledSkills, type HeldSkill } from './held';
import { listSkills, rankSkills, skillLine } from './prompt';
import { findSkillsTool, loadSkillTool } from './tools';

/** With more skills than this, the list may have no room for their descriptions. */
const FEW_SKILLS = 15;
const MOST_SUGGESTED = 5;
const SUGGESTION_CHARACTERS = 300;

function offerFor(skills: HeldSkill[], request: string): Offer {
  const list = { stable: true, text: (room: number) => listSkills(skills, room) };
  if (skills.length <= FEW_SKILLS)
    return { tools: [loadSkillTool], withheld: [findSkillsTool], sections: [list] };

  const lines = rankSkills(skills, keywordsOf(request))
    .slice(0, MOST_SUGGESTED)
    .map((skill) => skillLine(skill, SUGGESTION_CHARACTERS));
  const suggestions = { stable: false, text: ['Skills that may fit this request:', ...lines].join('\n') };
  return {
    tools: [loadSkillTool, findSkillsTool],
    sections: lines.length > 0 ? [list, suggestions] : [list],
  };
}

export const skillsToolkit: Toolkit = async (ctx, { agent, language, request }) => {
  const skills = await enabledSkills(ctx, agent.id, language);
  if (skills.length === 0) return { withheld: [loadSkillTool, findSkillsTool] };
  return {
    ...offerFor(skills, request),
    responder: (keywords) => ({
      say: () =>
        rankSkills(skills, keywords)
          .slice(0, 1)
          .map(({ title }) => wordsIn(language)('responder.skill', { skill: title })),
    }),
  };
};
