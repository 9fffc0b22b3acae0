import { afterAll } from 'vitest';
import { ScriptedModel } from '../../../scripts/support/scripted-model';

export type { ModelRequest, ScriptedAnswer } from '../../../scripts/support/scripted-model';

export function useScriptedModel() {
  const model = new ScriptedModel();
  afterAll(() => model.close());
  return model;
}
