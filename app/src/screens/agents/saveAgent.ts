import { agentApi, type Agent } from '@aiteam/contract/agents';
import { hasCode, writeCache } from '@/api';
import { FieldError } from '@/components/form';
import { errorText } from '@/i18n/errorText';

export function rememberAgent(agent: Agent): void {
  writeCache(agentApi.get, { params: { id: agent.id } }, agent);
}

/** Waits for a form's save, and puts a taken name beside its field. */
export async function saveAgent(saving: Promise<Agent>): Promise<Agent> {
  try {
    const agent = await saving;
    rememberAgent(agent);
    return agent;
  } catch (error) {
    throw hasCode(error, 'name_taken') ? new FieldError('name', errorText(error)) : error;
  }
}
