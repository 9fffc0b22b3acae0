import { expect, test } from 'vitest';
import { ScriptedModel } from '../../../scripts/support/scripted-model';
import { readConfig, type Environment } from '../platform/config';
import { useScriptedModel, type ScriptedAnswer } from '../testing/model';
import { examineModel } from './doctor';

const KEY = 'sk-very-secret';
const model = useScriptedModel();
const callsTool: ScriptedAnswer = { calls: [['get_password', {}]] };

async function examine(settings: Environment = {}) {
  const lines: string[] = [];
  const config = readConfig({ ...(await model.settings()), MODEL_API_KEY: KEY, ...settings });
  await examineModel(config, (line) => lines.push(line)).catch((error: Error) =>
    lines.push(`Fault: ${error.message}`),
  );
  return lines.join('\n');
}

test('a working model passes', async () => {
  model.play(callsTool, { text: 'Marigold', tokens: null });
  expect(await examine()).toMatch(/calls tools[^]*estimated[^]*ready for agents\.$/);
});

test.each<[ScriptedAnswer[], RegExp]>([
  [
    [{ status: 401, body: { error: { message: `Wrong key ${KEY}` } } }],
    /Check MODEL_API_KEY[^]*Wrong key \[key\]/,
  ],
  [[{ status: 404 }], /Check MODEL_NAME/],
  [[{ status: 402 }], /run out of funds/],
  [[{ status: 400, body: { error: { message: 'Use max_completion_tokens' } } }], /"max_tokens":null/],
  [[{ status: 429 }], /limiting requests/],
  [[{ status: 500 }], /fault of its own/],
  [[{ body: 'Welcome', headers: { 'content-type': 'text/html' } }], /not a chat completion/],
  [[{ text: 'I have no tools' }], /tool support/],
  [[callsTool, { text: 'What?' }], /did not use the tool/],
])('fault %# is explained without the key', async (answers, advice) => {
  model.play(...answers);
  const said = await examine();
  expect(said.split('Fault: ')[1]).toMatch(advice);
  expect(said).not.toContain(KEY);
});

test('no model, a silent one and one that is not running are each told apart', async () => {
  expect(await examine({ MODEL_BASE_URL: '', MODEL_NAME: '' })).toContain('No model is connected');
  model.play();
  expect(await examine({ MODEL_TIMEOUT_SECONDS: '1' })).toContain('sent nothing');
  const stopped = new ScriptedModel();
  const settings = await stopped.settings();
  stopped.close();
  expect(await examine(settings)).toContain('Nothing answers');
});
