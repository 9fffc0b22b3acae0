import { parsePartialJson, type JSONSchema7 } from 'ai';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import type { Briefing } from '../briefing';
import type { Offer } from '../toolkit';
import { replyTool } from '../tools/reply';
import type { Tool } from '../tools/tool';
import { fit } from './budget';
import { complete, type Completion } from './completion';
import { ModelFailure } from './failure';
import { estimateTokens, type Model, type ModelCall, type ToolResult } from './model';
import { writePrompt } from './prompt';
import { triagePrompt } from './triage';
import type { Wire, WireMessage, WireRequest } from './wire';

const TRIAGE_OUTPUT_TOKENS = 256;
const DROPPED = '(Dropped to save room. Call the tool again if you still need it.)';

const ReplyInput = z.object({ text: z.string().optional() });

type WireTool = NonNullable<WireRequest['tools']>[number];
const described = new WeakMap<Tool, WireTool>();

/** Patterns, such as a UUID's, cost many tokens on every call. Each input is validated in full when it is used. */
export function describeTool(tool: Tool): WireTool {
  const wireTool = described.get(tool) ?? {
    type: 'function',
    name: tool.name,
    description: tool.description,
    inputSchema: {
      ...(z.toJSONSchema(tool.input, {
        io: 'input',
        target: 'draft-7',
        override: ({ jsonSchema }) => void delete jsonSchema.pattern,
      }) as JSONSchema7),
      $schema: undefined,
    },
  };
  described.set(tool, wireTool);
  return wireTool;
}

export const userMessage = (text: string): WireMessage => ({
  role: 'user',
  content: [{ type: 'text', text }],
});

/** The words of an answer in progress: those of its reply, or else its plain text. */
async function wordsSoFar({ openCalls, text }: Completion): Promise<string> {
  const reply = [...openCalls.values()].find(({ name }) => name === replyTool.name);
  if (!reply) return text;
  const { value } = await parsePartialJson(reply.json);
  return ReplyInput.safeParse(value).data?.text ?? text;
}

/** Tool results share `budget` characters. One may fill half, and the oldest make way. */
function resultKeeper(budget: number, tools: Tool[]): (results: ToolResult[]) => WireMessage {
  const kept: { type: 'text'; value: string }[] = [];
  const lasting = new Set<object>();
  const size = (): number => kept.reduce((sum, { value }) => sum + value.length, 0);
  return (results) => {
    const earlier = [...kept].sort((a, b) => Number(lasting.has(a)) - Number(lasting.has(b)));
    const room = Math.floor(budget / Math.max(2, results.length));
    const content = results.map(({ call, output: result, refused }) => {
      const tool = tools.find(({ name }) => name === call.name);
      const whole = typeof result === 'string' ? result : JSON.stringify(result ?? {});
      const output = { type: 'text' as const, value: fit(whole, room) };
      kept.push(output);
      if (tool?.lasting) lasting.add(output);
      if (output.value !== whole && !refused) tool?.onCutShort?.(tool.input.parse(call.input) as never);
      return { type: 'tool-result' as const, toolCallId: call.id, toolName: call.name, output };
    });
    for (const old of earlier) if (size() > budget && old.value.length > DROPPED.length) old.value = DROPPED;
    return { role: 'tool', content };
  };
}

export function endpointModel(ctx: Context, wire: Wire, briefing: Briefing, offers: Offer[]): Model {
  const { MODEL_CONTEXT_CHARACTERS: budget, MODEL_MAX_OUTPUT_TOKENS } = ctx.config;

  function prepare(request: WireRequest, maxOutputTokens: number): ModelCall {
    const inputTokens = estimateTokens(request);
    let latest: Completion | undefined;
    return {
      mostTokens: inputTokens + maxOutputTokens,
      tokensSoFar: () => inputTokens + (latest?.estimatedTokens ?? 0),
      async send(signal, onWords) {
        const onProgress = (sofar: Completion): void => {
          latest = sofar;
          onWords?.(() => wordsSoFar(sofar));
        };
        const answer = await complete(ctx, wire, { ...request, maxOutputTokens }, { signal, onProgress });
        const { text, calls, ranOutOfRoom } = answer;
        const tokens = answer.reportedTokens || inputTokens + answer.estimatedTokens;
        if (ranOutOfRoom && request.tools && !text.trim() && calls.length === 0)
          throw Object.assign(new ModelFailure('model_error'), { tokens });
        request.prompt.push(answer.message);
        return { text: ranOutOfRoom && text.trim() ? `${text}…` : text, calls, tokens };
      },
    };
  }

  const { system, opening } = writePrompt(
    briefing,
    offers.flatMap((offer) => offer.sections ?? []),
    budget,
  );
  const prompt: WireMessage[] = [{ role: 'system', content: system }, userMessage(opening)];
  const offered = offers.flatMap((offer) => offer.tools ?? []);
  const tools = offered.map(describeTool);
  const keep = resultKeeper(budget, offered);
  return {
    triage: () => prepare({ prompt: [userMessage(triagePrompt(briefing))] }, TRIAGE_OUTPUT_TOKENS),
    next(results) {
      if (results.length > 0) prompt.push(keep(results));
      return prepare({ prompt, tools }, MODEL_MAX_OUTPUT_TOKENS);
    },
  };
}
