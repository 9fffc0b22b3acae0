import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import * as z from 'zod';
import type { Config } from '../../platform/config';

export type Wire = ReturnType<ReturnType<typeof createOpenAICompatible>>;
export type WireRequest = Parameters<Wire['doStream']>[0];
export type WireMessage = WireRequest['prompt'][number];

const WholeAnswer = z.looseObject({ choices: z.array(z.looseObject({ message: z.unknown() })).optional() });

/** Some endpoints do not stream, and some send an error as a JSON 200. Either is read as a stream of one chunk. */
async function fetchStream(...[url, init]: Parameters<typeof fetch>): Promise<Response> {
  // A redirect would take the prompt to a host that the operator did not choose.
  const response = await fetch(url, { ...init, redirect: 'manual' });
  if (!response.ok || !response.headers.get('content-type')?.includes('json')) return response;
  const whole = WholeAnswer.parse(await response.json());
  const choices = whole.choices?.map((choice) => ({
    delta: choice.message,
    finish_reason: choice.finish_reason ?? 'stop',
  }));
  return new Response(`data: ${JSON.stringify({ ...whole, choices })}\n\n`);
}

/** The operator's endpoint, if they have set one. Any that speaks OpenAI's chat completions will do. */
export function wireOf(config: Config): Wire | undefined {
  if (!config.MODEL_BASE_URL || !config.MODEL_NAME) return undefined;
  return createOpenAICompatible({
    // The library sends Gemini's thought signatures back only under this name. It changes nothing else.
    name: 'google',
    baseURL: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    includeUsage: true,
    fetch: fetchStream,
    transformRequestBody: (body) =>
      Object.fromEntries(
        Object.entries({ ...body, ...config.MODEL_EXTRA_BODY }).filter(([, value]) => value !== null),
      ),
  })(config.MODEL_NAME);
}
