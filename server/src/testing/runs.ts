import { agentApi } from '@aiteam/contract/agents';
import { creditApi } from '@aiteam/contract/credits';
import { messageApi } from '@aiteam/contract/messages';
import { isLiveRun, runApi } from '@aiteam/contract/runs';
import { expect, vi } from 'vitest';
import { at, makeAgent, makeTeam } from './factories';
import type { TestHost } from './host';

export const eventually = <T>(check: () => T | Promise<T>) => vi.waitFor(check, { timeout: 20_000 });

/** A team with the agent Scout, and ways to watch it work. */
export async function makeAgentTeam(server: TestHost, { onlyWhenAddressed = true } = {}) {
  const team = await makeTeam(server);
  const { admin, workspace, general } = team;
  const scout = await makeAgent(admin, workspace);
  await admin.api(agentApi.update, { ...at(scout), body: { onlyWhenAddressed } });
  return {
    ...team,
    scout,
    /** Scout's runs, newest first, once `count` of them exist and have ended. */
    endedRuns: (count = 1) =>
      eventually(async () => {
        const { items } = await admin.api(runApi.list, at(scout));
        expect(items.map(({ state }) => isLiveRun(state))).toEqual(Array(count).fill(false));
        return items;
      }),
    agentMessages: async (channel: { id: string } = general) =>
      (await admin.api(messageApi.list, at(channel))).items.filter(
        ({ authorType, notice }) => authorType === 'agent' && !notice,
      ),
    /** The balance, checked against the ledger. */
    async balance() {
      const { balance } = await admin.api(creditApi.get, at(workspace));
      const { items } = await admin.api(creditApi.ledger, at(workspace));
      expect(items.reduce((sum, { delta }) => sum + delta, 0)).toBe(balance);
      return balance;
    },
  };
}
