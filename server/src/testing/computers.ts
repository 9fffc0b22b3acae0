import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { agentApi } from '@aiteam/contract/agents';
import { approvalApi } from '@aiteam/contract/approvals';
import { computerApi } from '@aiteam/contract/computers';
import { expect, onTestFinished } from 'vitest';
import { makeDesktop } from '../../../scripts/support/connector';
import { at } from './factories';
import type { TestHost, TestUser } from './host';
import type { ModelRequest, ScriptedAnswer } from './model';
import { eventually, makeAgentTeam } from './runs';
import type { TestServer } from './server';

export async function newDesktop() {
  const desktop = await makeDesktop();
  onTestFinished(desktop.remove);
  return desktop;
}

export const expectOnline = (owner: TestUser, online: boolean) =>
  expect
    .poll(async () => (await owner.api(computerApi.list)).items[0]?.online, { timeout: 50_000 })
    .toBe(online);

/** Pairs the real connector process with a server, and confirms it. */
export async function linkComputer(host: TestHost, owner: TestUser) {
  const desktop = await newDesktop();
  const { id, code } = await owner.api(computerApi.pairingCode);
  const connector = await desktop.connect('--server', host.url, '--code', code, '--folder', desktop.folder);
  const computer = await owner.api(computerApi.confirm, at({ id }));
  await expectOnline(owner, true);
  return { ...desktop, connector, computer };
}

export const giveComputer = (owner: TestUser, agent: { id: string }, computer: { id: string }) =>
  owner.api(agentApi.update, { ...at(agent), body: { computerId: computer.id, canUseComputer: true } });

export const nextApproval = (owner: TestUser, workspace: { id: string }) =>
  eventually(async () => {
    const { items } = await owner.api(approvalApi.list, at(workspace));
    expect(items).toHaveLength(1);
    return items[0]!;
  });

export async function decideNext(owner: TestUser, workspace: { id: string }, state: 'approved' | 'denied') {
  const approval = await nextApproval(owner, workspace);
  await owner.api(approvalApi.decide, { ...at(approval), body: { state } });
  return approval;
}

/** What the model was told by each tool that it called. */
export const toolResults = (requests: ModelRequest[]): unknown[] =>
  requests
    .at(-1)!
    .messages.filter(({ role }) => role === 'tool')
    .map(({ content }) => JSON.parse(content!) as unknown);

/** Runs until it is stopped, in a child of the shell. */
export const ENDLESS = 'sleep 600 & echo $! > pid; wait';

/** Waits for `ENDLESS` to start, and gives a way to wait for its child to die. */
export async function endlessStarted(folder: string) {
  const readPid = () => readFile(join(folder, 'pid'), 'utf8');
  await expect.poll(readPid).toMatch(/^\d+\n/);
  const pid = (await readPid()).trim();
  const state = () => spawnSync('ps', ['-o', 'stat=', '-p', pid], { encoding: 'utf8' }).stdout.trim();
  expect(state()).toMatch(/^[^Z]/);
  return { expectStopped: () => expect.poll(state).toMatch(/^(Z|$)/) };
}

export type Call = NonNullable<ScriptedAnswer['calls']>[number];
export const writeNote: Call = ['computer_write', { path: 'note.txt', content: 'hello' }];
export const refusedWith = (code: string) => ({ error: expect.objectContaining({ code }) as unknown });

/** A team whose admin owns Scout, and a connected computer that Scout may use. */
export async function makeComputerTeam(server: TestServer) {
  const team = await makeAgentTeam(server);
  const linked = await linkComputer(server, team.admin);
  await giveComputer(team.admin, team.scout, linked.computer);
  return { ...team, ...linked };
}
