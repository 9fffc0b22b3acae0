import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { authApi } from '@aiteam/contract/auth';
import { channelApi } from '@aiteam/contract/channels';
import { messageApi } from '@aiteam/contract/messages';
import { taskApi } from '@aiteam/contract/tasks';
import { templateApi } from '@aiteam/contract/templates';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { apiClient } from './api-client';

async function checkWebApp(origin: string): Promise<void> {
  const page = await (await fetch(`${origin}/app`)).text();
  const script = /<script src="(\/app\/[^"]+)"/.exec(page)?.[1];
  assert(script, 'The web app has no script');
  const { headers } = await fetch(origin + script, { method: 'HEAD', headers: { 'accept-encoding': 'br' } });
  assert.match(String(headers.get('content-type')), /javascript/);
  assert.equal(headers.get('content-encoding'), 'br');
}

/** Uses each thing that a package must hold: the web app, database worker, migrations and catalogue. */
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
}
