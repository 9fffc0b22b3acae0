import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { agentFileApi } from '@aiteam/contract/agent-files';
import { agentApi } from '@aiteam/contract/agents';
import { authApi } from '@aiteam/contract/auth';
import { channelApi } from '@aiteam/contract/channels';
import { messageApi } from '@aiteam/contract/messages';
import { taskApi } from '@aiteam/contract/tasks';
import { templateApi } from '@aiteam/contract/templates';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { CHINESE_FONT, docx, pdf, pdfLine, xlsx } from '../../server/src/testing/documents';
import { apiClient, type Api } from './api-client';

async function checkWebApp(origin: string): Promise<void> {
  const page = await (await fetch(`${origin}/app`)).text();
  const script = /<script src="(\/app\/[^"]+)"/.exec(page)?.[1];
  assert(script, 'The web app has no script');
  const { headers } = await fetch(origin + script, { method: 'HEAD', headers: { 'accept-encoding': 'br' } });
  assert.match(String(headers.get('content-type')), /javascript/);
  assert.equal(headers.get('content-encoding'), 'br');
}

async function checkTextReaders(api: Api, workspaceId: string): Promise<void> {
  const agent = await api(agentApi.create, { params: { id: workspaceId }, body: { name: 'Reader' } });
  const samples = {
    'a.pdf': pdf([pdfLine('<98847B97>')], { font: CHINESE_FONT }),
    'a.docx': await docx('预算'),
    'a.xlsx': await xlsx({ Sheet: [['预算']] }),
  };
  for (const [name, bytes] of Object.entries(samples)) {
    const file = new File([new Uint8Array(bytes)], name);
    const { id } = await api(agentFileApi.upload, { params: { id: agent.id }, file });
    assert.match((await api(agentFileApi.page, { params: { id } })).text, /预算/, `${name} was not read`);
  }
}

/** Uses each thing that a package must hold: the web app, workers, migrations and catalogue. */
export async function checkMainJob(origin: string): Promise<void> {
  await checkWebApp(origin);
  const { token } = await apiClient(origin)(authApi.signInLocally, { body: { displayName: 'Ada' } });
  const api = apiClient(origin, token);

  const { id } = await api(workspaceApi.create, { body: { name: 'Design' } });
  const [general] = (await api(channelApi.list, { params: { id } })).items;
  assert(general, 'A new workspace has no channel');
  const body = { clientId: randomUUID(), text: 'Review the budget' };
  const message = await api(messageApi.send, { params: { id: general.id }, body });
  const task = await api(taskApi.create, { params: { id }, body: { sourceMessageId: message.id } });
  assert.equal(task.title, body.text);
  assert((await api(templateApi.list)).items.length > 0, 'The catalogue has no templates');
  await checkTextReaders(api, id);
}
