import * as z from 'zod';
import { SECOND } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { failureOf, ModelFailure } from './failure';
import { estimateTokens, type ToolCall } from './model';
import type { Wire, WireMessage, WireRequest } from './wire';

type Part = Awaited<ReturnType<Wire['doStream']>>['stream'] extends ReadableStream<infer Each> ? Each : never;

const Detail = z.looseObject({
  type: z.string().optional(),
  index: z.number().optional(),
  text: z.string().nullish(),
  summary: z.string().nullish(),
});
// Nearly every chunk passes, because a failed parse is slow.
const Delta = z.object({ reasoning_details: z.array(Detail).nullish() });
const Chunk = z.object({ choices: z.array(z.object({ delta: Delta.nullish() })) });

/** Models served without a reasoning parser think aloud before their answer. */
const THINKING = /^\s*<think>[^]*?(?:<\/think>\s*|$)/;

/** Broken JSON stays a string, which the tool then refuses. */
function parseArguments(json: string): unknown {
  try {
    return JSON.parse(json.trim() || '{}');
  } catch {
    return json;
  }
}

/** One answer of the endpoint, as far as it has arrived. */
export class Completion {
  readonly calls: ToolCall[] = [];
  /** The calls' arguments so far, by id. */
  readonly openCalls = new Map<string, { name: string; json: string }>();
  reportedTokens = 0;
  ranOutOfRoom = false;
  private content = '';
  private reasoning = '';
  private readonly details: z.infer<typeof Detail>[] = [];
  private readonly callParts: Extract<Part, { type: 'tool-call' }>[] = [];

  get text(): string {
    return this.content.replace(THINKING, '');
  }

  get estimatedTokens(): number {
    const written =
      this.reasoning + this.content + [...this.openCalls.values()].map(({ json }) => json).join('');
    return written ? estimateTokens(written) : 0;
  }

  /** For the next request. Some endpoints refuse a conversation that lacks their reasoning fields. */
  get message(): WireMessage {
    const details = this.details as Record<string, string>[];
    return {
      role: 'assistant',
      content: [
        { type: 'reasoning', text: this.reasoning },
        { type: 'text', text: this.content },
        ...this.callParts.map(({ type, toolCallId, toolName, input, providerMetadata }) => {
          const parsed = parseArguments(input);
          const sendable = typeof parsed === 'object' ? parsed : {};
          return { type, toolCallId, toolName, input: sendable, providerOptions: providerMetadata };
        }),
      ],
      providerOptions: details.length > 0 ? { openaiCompatible: { reasoning_details: details } } : {},
    };
  }

  add(part: Part): void {
    if (part.type === 'error') throw part.error;
    if (part.type === 'text-delta') this.content += part.delta;
    if (part.type === 'reasoning-delta') this.reasoning += part.delta;
    if (part.type === 'raw') this.addDetails(part.rawValue);
    if (part.type === 'tool-input-start') this.openCalls.set(part.id, { name: part.toolName, json: '' });
    if (part.type === 'tool-input-delta') {
      const call = this.openCalls.get(part.id);
      if (call) call.json += part.delta;
    }
    if (part.type === 'tool-call') {
      this.callParts.push(part);
      this.calls.push({ id: part.toolCallId, name: part.toolName, input: parseArguments(part.input) });
    }
    if (part.type === 'finish') {
      const { inputTokens, outputTokens, raw } = part.usage;
      // Gemini counts its thinking only in the total.
      const total = Math.max(
        (inputTokens.total ?? 0) + (outputTokens.total ?? 0),
        Number(raw?.total_tokens ?? 0),
      );
      this.reportedTokens = Math.ceil(total);
      this.ranOutOfRoom = part.finishReason.unified === 'length';
    }
  }

  /** OpenRouter streams each block of reasoning in pieces, and wants it back whole. */
  private addDetails(chunk: unknown): void {
    for (const piece of Chunk.safeParse(chunk).data?.choices[0]?.delta?.reasoning_details ?? []) {
      const last = this.details.at(-1);
      const field = piece.type === 'reasoning.summary' ? 'summary' : 'text';
      if (last && last.type === piece.type && last.index === piece.index && typeof last[field] === 'string')
        Object.assign(last, piece, { [field]: last[field] + (piece[field] ?? '') });
      else this.details.push(piece);
    }
  }
}

/** Makes one request and reads its stream to the end. It throws `ModelFailure`, or the signal's reason. */
export async function complete(
  { config, clock }: Pick<Context, 'config' | 'clock'>,
  wire: Wire,
  request: WireRequest,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (sofar: Completion) => void } = {},
): Promise<Completion> {
  const completion = new Completion();
  const call = new AbortController();
  const watch = () =>
    clock.after(config.MODEL_TIMEOUT_SECONDS * SECOND, () => call.abort(new ModelFailure('model_silent')));
  let stopWatching = watch();
  try {
    const abortSignal = AbortSignal.any([call.signal, ...(signal ? [signal] : [])]);
    const { stream } = await wire.doStream({ ...request, abortSignal, includeRawChunks: true });
    for await (const part of stream) {
      if (part.type === 'raw') {
        stopWatching();
        stopWatching = watch();
      }
      completion.add(part);
      onProgress?.(completion);
    }
    return completion;
  } catch (error) {
    signal?.throwIfAborted();
    const failure = failureOf(call.signal.reason ?? error, clock.now());
    if (completion.estimatedTokens > 0) failure.tokens = estimateTokens(request) + completion.estimatedTokens;
    throw failure;
  } finally {
    stopWatching();
    call.abort();
  }
}
