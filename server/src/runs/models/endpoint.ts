import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { RunFailure } from '@aiteam/contract/runs';
import {
  APICallError,
  generateText,
  jsonSchema,
  RetryError,
  type JSONSchema7,
  type ModelMessage,
  type ToolSet,
} from 'ai';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import type { Briefing } from '../briefing';
import type { Offer } from '../toolkit';
import type { Tool } from '../tools/tool';
import { fit, fitSections } from './budget';
import { estimateTokens, RunEnded, type Model, type ModelCall, type ToolResult } from './model';
import { openingPrompt, systemPrompt, triagePrompt } from './prompt';

const TRIAGE_OUTPUT_TOKENS = 256;
const Total = z.object({ total_tokens: z.number() });

function failureOf(error: unknown): RunFailure {
  if (!APICallError.isInstance(error)) return 'model_error';
  if (error.statusCode === undefined) return 'model_unreachable';
  if (error.statusCode === 429) return 'model_busy';
  return error.statusCode >= 400 && error.statusCode < 500 ? 'model_refused' : 'model_error';
}

/** Patterns, such as a UUID's, cost many tokens on every call. Each input is validated in full when it is used. */
function schemaOf({ input }: Tool): JSONSchema7 {
  return z.toJSONSchema(input, {
    io: 'input',
    target: 'draft-7',
    override: ({ jsonSchema }) => void delete jsonSchema.pattern,
  }) as JSONSchema7;
}

function resultMessage(results: ToolResult[], budget: number): ModelMessage {
  return {
    role: 'tool',
    content: results.map(({ call, output }) => {
      const value = fit(typeof output === 'string' ? output : JSON.stringify(output ?? {}), budget);
      return {
        type: 'tool-result',
        toolCallId: call.id,
        toolName: call.name,
        output: { type: 'text', value },
      };
    }),
  };
}

/** Any endpoint that speaks OpenAI's chat completions. */
export function endpointModel(
  { config, log }: Context,
  { baseURL, name }: { baseURL: string; name: string },
  briefing: Briefing,
  offers: Offer[],
): Model {
  const model = createOpenAICompatible({
    name: 'endpoint',
    baseURL,
    apiKey: config.MODEL_API_KEY,
    transformRequestBody: (body) =>
      Object.fromEntries(
        Object.entries({ ...body, ...config.MODEL_EXTRA_BODY }).filter(([, value]) => value !== null),
      ),
  })(name);

  function prepare(
    request: { system?: string; messages: ModelMessage[]; tools?: ToolSet },
    maxOutputTokens: number,
  ): ModelCall {
    const inputTokens = estimateTokens(request);
    return {
      inputTokens,
      mostTokens: inputTokens + maxOutputTokens,
      async send(abortSignal) {
        const { text, toolCalls, usage, response } = await generateText({
          ...request,
          model,
          maxOutputTokens,
          abortSignal,
        }).catch((error: unknown) => {
          abortSignal.throwIfAborted();
          const cause = RetryError.isInstance(error) ? error.lastError : error;
          const failure = failureOf(cause);
          // An endpoint's own words can quote the key or the prompt, so only the status is logged.
          log.warn(
            { failure, status: APICallError.isInstance(cause) ? cause.statusCode : undefined },
            'Model call failed',
          );
          throw new RunEnded('failed', failure);
        });
        // Replayed whole, since some endpoints refuse a conversation without their reasoning fields.
        request.messages.push(...response.messages.filter(({ role }) => role === 'assistant'));
        const calls = toolCalls.map((call) => ({
          id: call.toolCallId,
          name: call.toolName,
          input: call.input as unknown,
        }));
        const reported = Math.max(usage.totalTokens ?? 0, Total.safeParse(usage.raw).data?.total_tokens ?? 0);
        return { text, calls, tokens: Math.ceil(reported) || inputTokens + estimateTokens([text, calls]) };
      },
    };
  }

  const budget = config.MODEL_CONTEXT_CHARACTERS;
  const sections = offers.flatMap((offer) => offer.sections ?? []);
  const stable = fitSections(
    sections.filter((each) => each.stable),
    budget / 3,
  );
  const fresh = fitSections(
    sections.filter((each) => !each.stable),
    budget / 4,
  );
  const system = systemPrompt(briefing, stable);
  const left = budget - [...stable, ...fresh].join('').length;
  const messages: ModelMessage[] = [{ role: 'user', content: openingPrompt(briefing, fresh, left) }];
  const tools = offers.flatMap((offer) => offer.tools ?? []);
  const toolSet: ToolSet = Object.fromEntries(
    tools.map((tool) => [
      tool.name,
      { description: tool.description, inputSchema: jsonSchema(schemaOf(tool)) },
    ]),
  );
  return {
    triage: () =>
      prepare({ messages: [{ role: 'user', content: triagePrompt(briefing) }] }, TRIAGE_OUTPUT_TOKENS),
    next(results) {
      if (results.length > 0) messages.push(resultMessage(results, budget));
      return prepare({ system, messages, tools: toolSet }, config.MODEL_MAX_OUTPUT_TOKENS);
    },
  };
}
