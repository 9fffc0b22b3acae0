import { agentApi, type Agent, type AgentPermissions } from '@aiteam/contract/agents';
import { useState } from 'react';
import { useAction } from '@/api';
import { rememberAgent } from './saveAgent';

type Changes = Partial<AgentPermissions & Pick<Agent, 'paused' | 'computerId'>>;

/** The agent with its unsaved changes showing, and the way to make one. Changes are saved in the order made. */
export function useAgentChanges(saved: Agent): [Agent, (changes: Changes) => void] {
  const [unsaved, setUnsaved] = useState<Changes>({});
  const update = useAction(agentApi.update, { scope: { id: saved.id }, onSuccess: rememberAgent });

  function change(body: Changes): void {
    setUnsaved((earlier) => ({ ...earlier, ...body }));
    // Only the latest call's `onSettled` runs, so nothing flicks back while later changes wait.
    update.mutate({ params: { id: saved.id }, body }, { onSettled: () => setUnsaved({}) });
  }

  return [{ ...saved, ...unsaved }, change];
}
