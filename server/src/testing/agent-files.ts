import { agentFileApi } from '@aiteam/contract/agent-files';
import { at } from './factories';
import type { TestUser } from './server';

export const fileOf = (name: string, content: string | Uint8Array) =>
  new File([typeof content === 'string' ? content : new Uint8Array(content)], name);

export const giveFile = (user: TestUser, agent: { id: string }, name: string, content: string | Uint8Array) =>
  user.api(agentFileApi.upload, { ...at(agent), file: fileOf(name, content) });

export const fileNames = async (user: TestUser, agent: { id: string }) =>
  (await user.api(agentFileApi.list, at(agent))).items.map(({ fileName }) => fileName);

export const textOf = async (user: TestUser, file: { id: string }) =>
  (await user.api(agentFileApi.page, at(file))).text;
