import { agentApi, type Agent } from '@aiteam/contract/agents';
import { hasCode, writeCache } from '@/api';
import { FieldError } from '@/components/form';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errorText';
import { switchTo } from '@/navigation/navigate';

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

export function showNewAgent({ id, name, workspaceId }: Agent): void {
  switchTo('Agent', { workspaceId, agentId: id });
  toast.success(i18n.t('agents.created', { name }));
}
