import * as z from 'zod';
import { endpoint } from './endpoint';
import { Id, text } from './fields';
import { limits } from './limits';
import { Run, RunStep } from './runs';

export const TrialRequest = z.object({
  text: text(limits.messageText, 1),
  channelId: Id.nullable().default(null).describe('Null for a DM between you and the agent'),
});
export type TrialRequest = z.infer<typeof TrialRequest>;

export const TrialStep = RunStep.pick({
  id: true,
  tool: true,
  refusal: true,
  missing: true,
  refs: true,
}).extend({
  kind: z.enum(['read', 'use', 'do']),
  input: z.string().describe('What the agent asked for, as JSON'),
});
export type TrialStep = z.infer<typeof TrialStep>;

export const Trial = Run.pick({
  id: true,
  agentId: true,
  state: true,
  failure: true,
  withoutModel: true,
  tokens: true,
  credits: true,
})
  .extend({ request: TrialRequest, steps: z.array(TrialStep) })
  .meta({ id: 'Trial' });
export type Trial = z.infer<typeof Trial>;

export const trialApi = {
  start: endpoint({
    method: 'POST',
    path: '/agents/{id}/trials',
    summary: 'See what an agent would do with a message, as its owner or an admin. Only the ledger changes',
    body: TrialRequest,
    response: Trial,
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/trials/{id}',
    summary: 'A trial of yours, so far',
    response: Trial,
  }),
  stop: endpoint({
    method: 'POST',
    path: '/trials/{id}/stop',
    summary: 'Stop a trial of yours',
    response: Trial,
  }),
};
