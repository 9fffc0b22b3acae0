import type { Agent } from '@aiteam/contract/agents';
import type { AgentTemplate } from '@aiteam/contract/templates';
import { useLocale } from '@/screens/skills/useSkill';
import { useTemplates } from './useTemplates';

export interface Instructions {
  /** The template whose English they begin with, for a reader of another language. */
  template?: AgentTemplate;
  /** All the rest. */
  own: string;
}

export const joinInstructions = ({ template, own }: Instructions): string =>
  [template?.systemPrompt, own].filter(Boolean).join('\n\n');

/** An agent's instructions, parted so that English can be kept folded. Undefined until that is known. */
export function useInstructions(agent: Agent | undefined): Instructions | undefined {
  const isEnglish = useLocale() === 'en';
  const templates = useTemplates();
  if (!agent?.can.manage) return undefined;
  const whole = agent.systemPrompt ?? '';
  if (isEnglish || !agent.templateId) return { own: whole };
  if (templates.isLoading) return undefined;
  const template = templates.data?.items.find(
    ({ id, systemPrompt }) => id === agent.templateId && whole.startsWith(systemPrompt),
  );
  return { template, own: whole.slice(template?.systemPrompt.length).trimStart() };
}
