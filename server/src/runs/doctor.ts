import { cutText } from '@aiteam/contract/text';
import * as z from 'zod';
import { systemClock } from '../platform/clock';
import type { Config } from '../platform/config';
import { SetupError } from '../platform/errors';
import { complete, type Completion } from './models/completion';
import { describeTool, userMessage } from './models/endpoint';
import { ModelFailure } from './models/failure';
import { wireOf, type WireMessage } from './models/wire';
import { tool } from './tools/tool';

const PASSWORD = 'marigold';

const probe = tool({
  name: 'get_password',
  description: "Returns today's password.",
  input: z.object({}),
  effect: 'read',
  run: () => Promise.resolve(PASSWORD),
});

function refusalAdvice({ status = 0, said }: ModelFailure, config: Config): string {
  if (status < 400) return 'The endpoint redirects elsewhere. Set MODEL_BASE_URL to its final address.';
  if (status === 401 || status === 403)
    return config.MODEL_API_KEY
      ? 'The endpoint does not accept the key. Check MODEL_API_KEY.'
      : 'The endpoint needs a key. Set MODEL_API_KEY.';
  if (status === 402 || status === 429) return 'The account at the endpoint has run out of funds or quota.';
  if (status === 404 || status === 405)
    return 'The endpoint does not know that model or address. Check MODEL_NAME, and that MODEL_BASE_URL stops before /chat/completions, usually at /v1.';
  if (said.includes('max_completion_tokens'))
    return `This model names its output limit differently. Set MODEL_EXTRA_BODY={"max_tokens":null,"max_completion_tokens":${config.MODEL_MAX_OUTPUT_TOKENS}}.`;
  return 'The endpoint refused the request. MODEL_EXTRA_BODY can add the field that it asks for, or remove one with null.';
}

function advice(error: ModelFailure, config: Config): string {
  switch (error.failure) {
    case 'model_unreachable':
      return 'Nothing answers at MODEL_BASE_URL. Check the address, and that the model’s server is running.';
    case 'model_silent':
      return `The endpoint sent nothing for ${config.MODEL_TIMEOUT_SECONDS} seconds. If the model is slow to load, try again or raise MODEL_TIMEOUT_SECONDS.`;
    case 'model_busy':
      return 'The endpoint is limiting requests. Try again in a minute.';
    case 'model_refused':
      return refusalAdvice(error, config);
    default:
      return error.status && error.status >= 400
        ? 'The endpoint has a fault of its own. Try again, or look at its log.'
        : 'The answer broke off, or was not a chat completion. Check that MODEL_BASE_URL is an OpenAI-compatible API.';
  }
}

function explain(error: ModelFailure, config: Config): SetupError {
  const words = config.MODEL_API_KEY ? error.said.replaceAll(config.MODEL_API_KEY, '[key]') : error.said;
  const detail = [error.status && `HTTP ${error.status}`, cutText(words.replace(/[\s\p{Cc}]+/gu, ' '), 400)];
  return new SetupError(`${advice(error, config)}\n${detail.filter(Boolean).join(': ')}`.trim());
}

/** Tries the configured model as a run would, with two small calls. It throws a `SetupError` that says what is wrong. */
export async function examineModel(config: Config, say: (line: string) => void): Promise<void> {
  const wire = wireOf(config);
  if (!wire)
    throw new SetupError(
      'No model is connected, so agents use the built-in responder. Set MODEL_BASE_URL and MODEL_NAME.',
    );
  const prompt: WireMessage[] = [userMessage(`Call ${probe.name}, then answer with the password alone.`)];
  const request = { prompt, tools: [describeTool(probe)], maxOutputTokens: config.MODEL_MAX_OUTPUT_TOKENS };
  const ask = (): Promise<Completion> =>
    complete({ config, clock: systemClock }, wire, request).catch((error: unknown) => {
      throw error instanceof ModelFailure ? explain(error, config) : error;
    });

  say(`Trying ${wire.modelId} at ${new URL(config.MODEL_BASE_URL ?? '').host}`);
  const first = await ask();
  say('It answers.');
  if (!first.calls.some(({ name }) => name === probe.name))
    throw new SetupError(
      first.ranOutOfRoom
        ? 'It used up its output before acting. Raise MODEL_MAX_OUTPUT_TOKENS.'
        : 'It did not call the tool that it was asked to, so agents could chat but not act. Choose a model with tool support; older llama.cpp needs --jinja.',
    );
  say('It calls tools.');

  const output = { type: 'text', value: PASSWORD } as const;
  prompt.push(first.message, {
    role: 'tool',
    content: first.calls.map(({ id, name }) => ({
      type: 'tool-result',
      toolCallId: id,
      toolName: name,
      output,
    })),
  });
  const second = await ask();
  if (!second.text.toLowerCase().includes(PASSWORD))
    throw new SetupError(
      'It did not use the tool’s result, so agents could not finish their work. Try a larger model.',
    );
  say('It reads their results.');
  say(second.reportedTokens ? 'It reports its usage.' : 'It reports no usage, so credits will be estimated.');
  say('The model is ready for agents.');
}
